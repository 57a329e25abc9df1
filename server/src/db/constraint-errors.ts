import pg from 'pg';
import { QueryFailedError } from 'typeorm';

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof QueryFailedError &&
    error.driverError instanceof pg.DatabaseError &&
    error.driverError.constraint === constraintName
  );
}
