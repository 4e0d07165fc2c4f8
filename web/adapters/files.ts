import type {
  FilePicker,
  FileStore,
  ShareSheet,
} from '../../src/shared/application/ports/files';

const ACCEPTED = { sheet: '.xlsx,.csv,.tsv,.txt', json: '.json' };
const KEEP_SAVED_FILE_MS = 600_000;

export const chooseFiles = (options: {
  accept: string;
  multiple?: boolean;
  capture?: string;
}): Promise<File[]> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...options,
    });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });

export const filePicker: FilePicker = {
  async pick(kind) {
    const [file] = await chooseFiles({ accept: ACCEPTED[kind] });
    return file ? { name: file.name, bytes: file.size, part: file } : null;
  },
  readText: ({ part }) => (part as Blob).text(),
};

export const fileStore: FileStore = {
  async save(fileName, mediaType, content) {
    const uri = URL.createObjectURL(content);
    setTimeout(() => URL.revokeObjectURL(uri), KEEP_SAVED_FILE_MS);
    return { uri, fileName, mediaType };
  },
};

/** False when the browser has no share sheet for it, or the tap is too long ago. Cancelling counts as handled. */
const offerToShare = async (data: ShareData): Promise<boolean> =>
  navigator.canShare?.(data) === true &&
  navigator.share(data).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );

export const shareSheet: ShareSheet = {
  async shareFile({ uri, fileName, mediaType }) {
    const file = new File([await (await fetch(uri)).blob()], fileName, {
      type: mediaType,
    });
    if (!(await offerToShare({ files: [file] }))) {
      Object.assign(document.createElement('a'), {
        href: uri,
        download: fileName,
      }).click();
    }
  },
  async shareText(text) {
    if (await offerToShare({ text })) {
      return 'shared';
    }
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
