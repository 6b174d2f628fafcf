import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const FORMAT_BY_TYPE = {
  date: 'yyyy-MM-dd',
  time: 'HH:mm',
  'datetime-local': "yyyy-MM-dd'T'HH:mm",
};

interface BrowserDateInputProps {
  type: keyof typeof FORMAT_BY_TYPE;
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}

export function BrowserDateInput({ type, label, value, onChange }: BrowserDateInputProps) {
  const colors = useColors();
  return (
    <input
      type={type}
      aria-label={label}
      value={format(value, FORMAT_BY_TYPE[type])}
      onChange={(event) => {
        const date = parse(event.target.value, FORMAT_BY_TYPE[type], value);
        if (isValid(date)) onChange(date);
      }}
      style={{
        fontFamily: TYPOGRAPHY.body.fontFamily,
        fontSize: TYPOGRAPHY.body.fontSize,
        padding: SPACING.md,
        color: colors.text,
        background: colors.surfaceRaised,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS.md,
      }}
    />
  );
}
