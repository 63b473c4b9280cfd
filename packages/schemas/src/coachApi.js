import { GOAL_TYPES, PACE_FACTORS, TRIGGERS } from './enums.js';
import { LIMITS } from './limits.js';

const quantitySchema = { type: 'number', minimum: 0, maximum: 1_000_000 };

// The summary holds only numbers and enums, so it can carry neither an identifier nor free text.
// Its figures are optional, so that the server also answers older and newer app releases.
const summarySchema = {
  type: 'object',
  required: ['plan', 'stats', 'topTriggers'],
  additionalProperties: false,
  properties: {
    plan: {
      type: 'object',
      additionalProperties: false,
      properties: {
        goalType: { type: 'string', enum: GOAL_TYPES },
        baselinePerWeek: quantitySchema,
        targetPerWeek: quantitySchema,
        paceFactor: { type: 'number', enum: PACE_FACTORS },
        weekIndex: quantitySchema,
        quota: quantitySchema,
        nextQuota: quantitySchema,
        dailyLimitMg: quantitySchema,
      },
    },
    stats: {
      type: 'object',
      additionalProperties: false,
      properties: {
        usedThisWeek: quantitySchema,
        dayOfWeek: { type: 'integer', minimum: 1, maximum: 7 },
        caffeineTodayMg: quantitySchema,
        currentStreak: quantitySchema,
        longestStreak: quantitySchema,
        cansAvoided: quantitySchema,
        cravingsResisted: quantitySchema,
      },
    },
    topTriggers: {
      type: 'array',
      maxItems: LIMITS.topTriggerCount,
      items: { type: 'string', enum: TRIGGERS },
    },
  },
};

function createTextSchema(maxLength) {
  return { type: 'string', maxLength, pattern: '\\S' };
}

export const coachRequestSchema = {
  type: 'object',
  required: ['summary', 'history', 'text'],
  additionalProperties: false,
  properties: {
    summary: summarySchema,
    history: {
      type: 'array',
      maxItems: LIMITS.coachHistoryCount,
      items: {
        type: 'object',
        required: ['role', 'text'],
        additionalProperties: false,
        properties: {
          role: { type: 'string', enum: ['user', 'coach'] },
          text: createTextSchema(LIMITS.coachReplyLength),
        },
      },
    },
    text: createTextSchema(LIMITS.coachTextLength),
  },
};

/** The response of POST /coach/messages, and the request body of POST /coach/reports. */
export const coachReplySchema = {
  type: 'object',
  required: ['text'],
  properties: { text: createTextSchema(LIMITS.coachReplyLength) },
};
