/** A JPEG in the app's own storage. iOS moves that storage on an update, so a URI would not last. */
export interface StoredPhoto {
  fileName: string;
  aspectRatio: number;
}

export interface PhotoService {
  /** Opens the system's picker and returns temporary URIs, or none if the user cancels. */
  pickImages(maxCount: number): Promise<string[]>;

  /** Keeps a copy of the image at `uri` that fits the size limit and has no metadata. */
  storePhoto(uri: string): Promise<StoredPhoto>;

  getPhotoUri(fileName: string): string;

  /** Returns a form with the photo in `fieldName`, or null if its file is missing. */
  createUploadForm(fileName: string, fieldName: string): Promise<FormData | null>;

  /** Ignores a missing file. */
  deletePhoto(fileName: string): Promise<void>;
}
