export const MAX_DOCUMENT_MEGABYTES = 20;
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MEGABYTES * 1024 * 1024;
export const MAX_DOCUMENT_PAGES = 30;
export const MIN_DOCUMENT_CHARACTERS = 30;
/** The server's limit on the `text` field of `POST /ai/document`. */
export const MAX_SENT_CHARACTERS = 20_000;
