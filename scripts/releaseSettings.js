import fs from 'node:fs';
import { parseEnv } from 'node:util';
import { z } from 'zod';

const releaseSettingsSchema = z.object({
  API_URL: z.url({ protocol: /^https$/, error: 'must be an https:// URL' }),
  CONTACT_EMAIL: z.email({ error: 'must be an email address' }),
});

/** react-native-config keeps a trailing comment as part of the value; `parseEnv` drops it. */
const TRAILING_COMMENT = /^[^#\n]*=.*#/m;

/** Returns a message for each reason why the environment file `envPath` cannot be released. */
export const listReleaseSettingErrors = (envPath) => {
  if (!fs.existsSync(envPath)) {
    return [`${envPath} does not exist. Create it from .env.template, or set ENVFILE.`];
  }
  const text = fs.readFileSync(envPath, 'utf8');
  if (TRAILING_COMMENT.test(text)) {
    return [`${envPath} has a comment after a value. Move it to its own line.`];
  }
  const settings = parseEnv(text);
  const issues = releaseSettingsSchema.safeParse(settings).error?.issues ?? [];
  return issues.map(
    ({ path: [name], message }) =>
      `${name} in ${envPath} ${message} for a release build, got "${settings[name] ?? ''}".`,
  );
};
