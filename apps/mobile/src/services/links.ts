import appConfig from '../../app.json';

export const TERMS_URL = appConfig.buildSettings.termsUrl;
export const SUPPORT_EMAIL = appConfig.buildSettings.supportEmail;
