/** The preview's cache directory: file names by object URL. A reload empties it. */
const temporaryFileNames = new Map<string, string>();

export function createTemporaryFile(blob: Blob, fileName = ''): string {
    const uri = URL.createObjectURL(blob);
    temporaryFileNames.set(uri, fileName);
    return uri;
}

export async function deleteTemporaryFiles(): Promise<void> {
    for (const uri of temporaryFileNames.keys()) URL.revokeObjectURL(uri);
    temporaryFileNames.clear();
}

export async function fetchBlob(uri: string, headers?: Record<string, string>): Promise<Blob> {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
    return response.blob();
}

export function saveToDownloads(uri: string): void {
    const link = document.createElement('a');
    link.href = uri;
    link.download = temporaryFileNames.get(uri) ?? '';
    link.click();
}
