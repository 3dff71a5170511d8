/** A failed download. `status` is the HTTP status, if the server refused it. */
export class DownloadError extends Error {
  constructor({ status, cause }) {
    super(
      status
        ? `download failed: HTTP status ${status}`
        : 'download failed: no complete response',
      { cause },
    );
    this.name = 'DownloadError';
    this.status = status;
  }
}
