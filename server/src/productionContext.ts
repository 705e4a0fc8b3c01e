import { createAppStoreVerifier } from './billing/appStore/appStoreVerifier.js';
import { type Context, createContext, prepareDatabase } from './context.js';
import { parseConfig } from './shared/config/config.js';
import { loadEnvironmentFile } from './shared/config/loadEnvironmentFile.js';
import { createSmtpMailer } from './shared/mail/smtpMailer.js';

/** Throws when a setting is missing or invalid. Applies pending migrations. */
export async function createProductionContext(): Promise<Context> {
  loadEnvironmentFile();
  const config = parseConfig(process.env);
  const context = createContext(config, {
    mailer: createSmtpMailer(config),
    receiptVerifier: createAppStoreVerifier(config),
  });
  await prepareDatabase(context);
  return context;
}
