import { NewerDatabaseError } from '@/db/applyMigrations';
import { formatCount } from '@/domain/formatter';

import { ApiError } from './apiClient';

export interface ErrorDescription {
  title: string;
  message: string;
  isOffline?: true;
}

/** A failure whose cause the thrower has already worded for the user. */
export class DescribedError extends Error {
  constructor(readonly description: ErrorDescription) {
    super(description.title);
  }
}

export const OFFLINE_DESCRIPTION: ErrorDescription = {
  title: 'Needs a connection',
  message: 'Check your Wi-Fi or mobile data, then try again.',
  isOffline: true,
};

const BUSY_DESCRIPTION: ErrorDescription = {
  title: 'Doseleaf is busy right now',
  message: 'Wait a moment, then try again.',
};

const DESCRIPTIONS_BY_CODE: Record<string, ErrorDescription | undefined> = {
  offline: OFFLINE_DESCRIPTION,
  serverBusy: BUSY_DESCRIPTION,
  rateLimited: { ...BUSY_DESCRIPTION, title: 'Too many lookups for now' },
  providerUnavailable: {
    title: 'The official source isn’t answering',
    message: 'The FDA or NIH service could not be reached. Try again in a few minutes.',
  },
  labelNotFound: {
    title: 'This label is no longer listed',
    message: 'The official source has removed it. Scan the package or search for it again.',
  },
  invalidBarcode: {
    title: 'That code doesn’t add up',
    message: 'A digit is wrong or missing. Scan it again, or check the numbers you typed.',
  },
  notAnImage: {
    title: 'That file isn’t a photo we can open',
    message: 'Take a new photo of the label, or choose another one.',
  },
  photoTooLarge: {
    title: 'That photo is too large',
    message: 'Take a new photo of the label, or choose one under 10 MB.',
  },
  invalidRequest: {
    title: 'We couldn’t look that up',
    message: 'Check what you typed. It needs some letters or numbers, and can’t be very long.',
  },
};

const SERVER_FAILURE: ErrorDescription = {
  title: 'Doseleaf’s service had a problem',
  message: 'Try again in a few minutes.',
};

const LOCAL_FAILURE: ErrorDescription = {
  title: 'That didn’t work',
  message:
    'Nothing that you saved before was lost. Check that your phone has free space, then try again.',
};

/** The one mapping from a failure to the words that the user sees. */
export function describeError(error: unknown): ErrorDescription {
  if (error instanceof DescribedError) return error.description;
  if (!(error instanceof ApiError)) return LOCAL_FAILURE;
  const description = DESCRIPTIONS_BY_CODE[error.code] ?? SERVER_FAILURE;
  if (!error.retryAfterSeconds) return description;
  return { ...description, message: `Try again in ${formatDelay(error.retryAfterSeconds)}.` };
}

function formatDelay(seconds: number): string {
  if (seconds < 60) return formatCount(Math.ceil(seconds), 'second');
  if (seconds < 3600) return formatCount(Math.ceil(seconds / 60), 'minute');
  return formatCount(Math.ceil(seconds / 3600), 'hour');
}

/** For a failure that leaves no screen to show. */
export function describeStartupError(error: unknown): ErrorDescription {
  if (error instanceof NewerDatabaseError) {
    return {
      title: 'Update Doseleaf',
      message:
        'Your medicines were saved by a newer version. Nothing is lost. Update the app to open them.',
    };
  }
  return {
    title: 'Something went wrong',
    message:
      'Your saved medicines and history were not changed. If it happens again, check that your phone has free space.',
  };
}
