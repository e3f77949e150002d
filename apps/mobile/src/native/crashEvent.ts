import type { ErrorEvent, Exception } from '@sentry/react-native';
import { Platform } from 'react-native';

/** SQLite, file system and JSON errors quote their input, which can be the player's words. */
const QUOTED_TEXT_PATTERN = /(?<!\w)['"].*['"]/s;
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;
const REDACTED = '[redacted]';

function scrubException({ type, value, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: value?.replace(QUOTED_TEXT_PATTERN, REDACTED).replace(UUID_PATTERN, REDACTED),
    mechanism,
    stacktrace,
  };
}

/** Copies an allow-list of fields, so that a field added by a later SDK version is not sent. */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    // Sentry selects the source map processor by `platform`.
    platform: 'javascript',
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    exception: event.exception && { values: event.exception.values?.map(scrubException) },
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
  };
}
