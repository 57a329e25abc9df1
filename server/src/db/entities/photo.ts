import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** One uploaded image as WebP, at each size that the app requests. */
@Entity('photo')
export class PhotoEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('bytea') thumb!: Buffer;
  @Column('bytea') card!: Buffer;
  @Column('bytea') full!: Buffer;
  @Column('timestamptz') createdAt!: Date;
}
