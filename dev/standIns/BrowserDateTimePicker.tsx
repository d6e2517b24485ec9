import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { radius, spacing } from '@/constants/layout';
import type { DateTimePickerProps } from '@/device/dateTimePicker';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';

/** The browser's own input, with a month calendar under a date. */
export function BrowserDateTimePicker({ mode, value, accentColor, onChange }: DateTimePickerProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={styles.inputBox}>
        <input
          type={mode}
          aria-label={mode === 'time' ? 'Time' : 'Date'}
          value={value}
          max={mode === 'date' ? '2099-12-31' : undefined}
          onChange={({ target }) => target.value && onChange(target.value)}
          style={{
            padding: mode === 'time' ? spacing.xl : spacing.sm,
            border: 'none',
            outline: 'none',
            background: 'none',
            color: colors.text,
            colorScheme: 'light dark',
            font: `600 ${mode === 'time' ? 34 : 20}px Roboto, system-ui, sans-serif`,
          }}
        />
      </View>
      {mode === 'date' && (
        <Calendar
          initialDate={value}
          markedDates={{ [value]: { selected: true } }}
          showSixWeeks
          onDayPress={({ dateString }) => onChange(dateString)}
          renderArrow={(side) => (
            <Icon name={side === 'left' ? 'chevron-back' : 'chevron-forward'} color={accentColor} />
          )}
          theme={{
            calendarBackground: colors.surface,
            dayTextColor: colors.text,
            monthTextColor: colors.text,
            textSectionTitleColor: colors.textSecondary,
            textDisabledColor: colors.controlBorder,
            todayTextColor: accentColor,
            selectedDayBackgroundColor: accentColor,
            selectedDayTextColor: colors.onPrimary,
            textDayFontWeight: '400',
            textMonthFontWeight: '600',
            weekVerticalMargin: 3,
          }}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignSelf: 'stretch', gap: 0, padding: spacing.sm },
  inputBox: { alignItems: 'center', borderRadius: radius.md, backgroundColor: colors.fill },
}));
