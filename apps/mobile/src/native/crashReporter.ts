import type * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import type { CrashReporter } from '../services/crashReporter';
import { scrubCrashEvent } from './crashEvent';

interface CrashReporterOptions {
  /** `null` disables reporting regardless of `setEnabled`. */
  sentryDsn: string | null;
  appVersion: string;
}

export function createCrashReporter({
  sentryDsn,
  appVersion,
}: CrashReporterOptions): CrashReporter {
  let isReportingEnabled = false;
  let sentryPromise: Promise<typeof Sentry> | null = null;

  async function startSentry(dsn: string): Promise<typeof Sentry> {
    const sentry = await import('@sentry/react-native');
    sentry.init({
      dsn,
      release: `word-finder@${appVersion}`,
      dist: Platform.OS,
      // The native SDKs attach an installation id and do not call `beforeSend`.
      enableNative: false,
      enableNativeNagger: false,
      sendDefaultPii: false,
      sendClientReports: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      maxBreadcrumbs: 0,
      // The defaults instrument the console and every network request.
      defaultIntegrations: false,
      integrations: [
        sentry.reactNativeErrorHandlersIntegration(),
        sentry.dedupeIntegration(),
        sentry.createReactNativeRewriteFrames(),
      ],
      // The global error handlers cannot be uninstalled, so an opt-out drops their events here.
      beforeSend: (event) => (isReportingEnabled ? scrubCrashEvent(event) : null),
    });
    return sentry;
  }

  return {
    setEnabled(isEnabled) {
      isReportingEnabled = isEnabled;
      if (isEnabled && sentryDsn !== null) {
        sentryPromise ??= startSentry(sentryDsn);
      }
    },
    reportError(error) {
      if (isReportingEnabled) {
        void sentryPromise?.then((sentry) => sentry.captureException(error));
      }
    },
  };
}
