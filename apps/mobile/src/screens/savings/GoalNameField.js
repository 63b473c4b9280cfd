import { useWatch } from 'react-hook-form';

import { Chip, FormField, Row } from '../../components/common';

const SUGGESTIONS = [
  { label: 'Headphones', icon: 'headset-outline' },
  { label: 'A trip', icon: 'airplane-outline' },
  { label: 'Tickets', icon: 'ticket-outline' },
];

/** `form` is the result of `useGoalForm`. Suggestions are shown while the name is empty. */
export function GoalNameField({ form }) {
  const name = useWatch({ control: form.control, name: 'name' });

  return (
    <>
      <FormField
        control={form.control}
        name="name"
        validate={form.validateName}
        label="What are you saving for?"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={form.focusAmount}
      />
      {name === '' && (
        <Row wrap>
          {SUGGESTIONS.map(({ label, icon }) => (
            <Chip
              key={label}
              label={label}
              icon={icon}
              onPress={() => form.applySuggestedName(label)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
