import { MAX_BACKUP_BYTES } from '../../storage';

const BYTES_PER_MEGABYTE = 1_000_000;
const FILE_NAME_HINT = 'Look for a file whose name starts with “dwindle-backup”.';

const TEXTS_BY_ERROR_CODE = {
  empty: {
    title: 'That file is empty',
    advice: 'It may not have finished downloading.',
  },
  foreign: {
    title: 'That is not a Dwindle backup',
    advice: FILE_NAME_HINT,
  },
  csv: {
    title: 'That is the spreadsheet export',
    advice: `It has your logs, but not your plan or goals. ${FILE_NAME_HINT}`,
  },
  truncated: {
    title: 'That backup is cut short',
    advice: 'The end of the file is missing. Download or copy it again.',
  },
  corrupt: {
    title: 'That backup is damaged',
    advice: 'It was changed after Dwindle saved it. Try the original or an earlier backup.',
  },
  newer: {
    title: 'That backup is from a newer Dwindle',
    advice: 'Update the app, then restore it.',
  },
  oversized: {
    title: 'That file is too large',
    advice: `A backup is at most ${MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE} MB. ${FILE_NAME_HINT}`,
  },
};

const READ_ERROR_TEXTS = {
  title: 'That file could not be read',
  advice: `It may still be in the cloud, or not be a text file. ${FILE_NAME_HINT}`,
};

/** Returns the `title` and `message` for an error from picking or parsing a backup file. */
export function describeBackupError({ code, path }) {
  const { title, advice } = TEXTS_BY_ERROR_CODE[code] ?? READ_ERROR_TEXTS;
  const location = path && `The first problem is at ${path.replaceAll('/', ' › ')}.`;
  const message = [advice, location, 'Nothing on this phone has changed.']
    .filter(Boolean)
    .join(' ');
  return { title, message };
}
