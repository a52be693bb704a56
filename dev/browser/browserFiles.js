import { createSampleTimetable } from '../sampleData/createSampleTimetable';
import { createDomElement, showChoiceDialog } from './showChoiceDialog';

function chooseFileFromDisk() {
  return new Promise((resolve) => {
    const input = createDomElement('input', {
      type: 'file',
      onchange: () => resolve(input.files[0]),
      oncancel: () => resolve(null),
    });
    input.click();
  });
}

function createSampleFile() {
  return new File([createSampleTimetable(new Date())], 'sample-timetable.ics');
}

function toReadableFile(file) {
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    readText: () => file.text(),
  };
}

export const browserFiles = {
  async pickFile() {
    const file = await showChoiceDialog({
      title: 'Choose a file',
      choices: [
        { label: 'Choose from disk', getResult: chooseFileFromDisk },
        { label: 'Use a sample timetable', getResult: createSampleFile },
      ],
    });
    return file && toReadableFile(file);
  },

  // A browser receives no hand-over, so there is no `openHandOver`.
  subscribeToHandOver: () => () => {},

  async shareText({ fileName, text }) {
    const url = URL.createObjectURL(new Blob([text]));
    createDomElement('a', { href: url, download: fileName }).click();
    URL.revokeObjectURL(url);
  },

  // A download leaves no copy behind.
  async clearCache() {},
};
