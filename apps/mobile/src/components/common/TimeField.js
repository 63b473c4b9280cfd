import { useServices } from '../../context/ServicesContext';
import { ListRow } from './ListRow';

/** A row with the platform's time picker. `value` and the argument of `onChange` are 'HH:mm'. */
export function TimeField({ title, value, onChange, ...rowProps }) {
  const { TimeInput } = useServices();
  return (
    <ListRow
      title={title}
      trailing={<TimeInput label={title} value={value} onChange={onChange} />}
      {...rowProps}
    />
  );
}
