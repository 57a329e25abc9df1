import { zodResolver } from '@hookform/resolvers/zod';
import { getFieldErrorCode, walkInDetailsSchema } from '@zoji/core/contract';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type WalkInDetails = z.output<typeof walkInDetailsSchema>;
export type WalkInForm = UseFormReturn<z.input<typeof walkInDetailsSchema>, unknown, WalkInDetails>;

export function useWalkInForm(): WalkInForm {
  return useForm({
    resolver: zodResolver(walkInDetailsSchema, { error: getFieldErrorCode }),
    defaultValues: { name: '', phone: '', dateOfBirth: '', advanceMethod: 'cash' },
  });
}
