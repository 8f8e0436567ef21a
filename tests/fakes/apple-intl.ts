const { DateTimeFormat, NumberFormat } = Intl;

/** The calendars that Foundation gives these countries. */
const CALENDARS = { SA: 'islamic-umalqura', TH: 'buddhist', IR: 'persian', AF: 'persian' };

const withoutExtension = (locale) => locale?.replace(/-u-.*/, '');
const withoutOptions = (options) => ({ ...options, numberingSystem: undefined });

/**
 * After Hermes's PlatformIntlApple.mm. It has no way to set the digits, and it hands Foundation the calendar's name
 * "gregory", which Foundation does not know. So a locale keeps its country's own digits and calendar.
 */
export function installAppleIntl() {
  Intl.NumberFormat = function (locale, options) {
    return new NumberFormat(withoutExtension(locale), withoutOptions(options));
  };
  Intl.DateTimeFormat = function (locale, options) {
    const calendar = CALENDARS[withoutExtension(locale)?.split('-').at(-1)];
    return new DateTimeFormat(withoutExtension(locale), { ...withoutOptions(options), calendar });
  };
}
