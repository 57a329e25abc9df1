import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('sign_in_code')
export class SignInCodeEntity {
  @PrimaryColumn('text') phone!: string;
  @Column('text') codeHash!: string;
  @Column('timestamptz') expiresAt!: Date;
}
