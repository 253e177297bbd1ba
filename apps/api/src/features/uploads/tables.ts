export type UploadsTables = object;
