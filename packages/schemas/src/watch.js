import { eventsSchema } from './records.js';

const { id, at, day, time, caffeineMg } = eventsSchema.properties.drinkLogs.items.properties;
const { durationS, outcome } = eventsSchema.properties.cravings.items.properties;

/** One action from the watch. Swift omits nil values, so `drink`, `craving` and `outcome` are optional. */
export const watchActionSchema = {
  type: 'object',
  required: ['id', 'planId', 'moment'],
  properties: {
    id,
    planId: id,
    moment: { type: 'object', required: ['at', 'day', 'time'], properties: { at, day, time } },
    drink: { type: 'object', required: ['id', 'caffeineMg'], properties: { id, caffeineMg } },
    craving: { type: 'object', required: ['durationS'], properties: { durationS, outcome } },
  },
};
