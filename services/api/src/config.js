import { fileURLToPath } from 'node:url';
import envSchema from 'env-schema';

export const DEFAULT_DATABASE_URL = 'postgres://dwindle:dwindle@localhost:5432/dwindle';

const ENV_FILE_PATH = fileURLToPath(new URL('../../../.env', import.meta.url));

const schema = {
  type: 'object',
  properties: {
    NODE_ENV: { type: 'string', default: '' },
    DATABASE_URL: { type: 'string', default: '' },
    HOST: { type: 'string', default: 'localhost' },
    PORT: { type: 'integer', minimum: 0, maximum: 65_535, default: 4000 },
    LOG_LEVEL: {
      type: 'string',
      enum: ['debug', 'info', 'warn', 'error', 'silent'],
      default: 'info',
    },
    TRUST_PROXY: { type: 'string', default: '' },
    CORS_ORIGINS: { type: 'string', separator: ',', default: '' },
    CATALOG_RATE_LIMIT: { type: 'integer', minimum: 1, default: 300 },
    COACH_RATE_LIMIT: { type: 'integer', minimum: 1, default: 10 },
    COACH_CONCURRENCY: { type: 'integer', minimum: 1, default: 4 },
    COACH_TIMEOUT_MS: { type: 'integer', minimum: 1, default: 25_000 },
    COACH_MODEL_URL: { type: 'string', default: '' },
    COACH_MODEL_NAME: { type: 'string', default: '' },
    COACH_MODEL_API_KEY: { type: 'string', default: '' },
  },
};

// The message omits the value, which may contain a password.
function validateUrl(name, value, protocols) {
  if (!URL.canParse(value) || !protocols.includes(new URL(value).protocol)) {
    throw new Error(`${name} must be a URL that starts with ${protocols.join('// or ')}//.`);
  }
}

/** Reads the settings from `overrides`, the environment and .env, in that order of precedence. */
export function loadConfig(overrides = {}) {
  const config = envSchema({ schema, data: overrides, dotenv: { path: ENV_FILE_PATH } });

  if (!config.DATABASE_URL && config.NODE_ENV === 'production') {
    throw new Error('DATABASE_URL must be set when NODE_ENV is "production".');
  }
  config.DATABASE_URL ||= DEFAULT_DATABASE_URL;

  validateUrl('DATABASE_URL', config.DATABASE_URL, ['postgres:', 'postgresql:']);
  // Fastify would read the hop count "1" as the address 0.0.0.1, and trust no proxy.
  if (/^(true|false|\d+)$/i.test(config.TRUST_PROXY)) {
    throw new Error('TRUST_PROXY must list proxy addresses or CIDR ranges, or be "loopback".');
  }
  if (config.COACH_MODEL_URL) {
    validateUrl('COACH_MODEL_URL', config.COACH_MODEL_URL, ['http:', 'https:']);
  }
  return config;
}
