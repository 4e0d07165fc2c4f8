import type { PhotoSize } from '../../../core/contracts/photos';
import type { CompanyContext } from '../context';

export type PhotoFiles = Record<PhotoSize, Buffer>;

/** Where the bytes of a company's photos are kept. */
export interface PhotoStorage {
  write(context: CompanyContext, id: string, files: PhotoFiles): Promise<void>;
  read(context: CompanyContext, id: string, size: PhotoSize): Promise<Buffer>;
  erase(context: CompanyContext, ids: string[]): Promise<void>;
}
