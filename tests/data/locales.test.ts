import { messagesOf } from '@/data/locales';
import { LANGUAGES } from '@/lib/wording/languages';
import { createWording } from '@/lib/wording/wording';

const isPlural = (value) => typeof value === 'object' && 'other' in value;
const placeholdersOf = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();

/** Each message under its dotted key. A plural message stays an object of its forms. */
function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' || isPlural(value) ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const english = new Map(flatten(messagesOf('en')));

test('there are 15 languages', () => expect(LANGUAGES).toHaveLength(15));

describe.each(LANGUAGES)('%s', (language) => {
  const messages = flatten(messagesOf(language));

  test('has the English keys', () => {
    expect(messages.map(([key]) => key)).toEqual([...english.keys()]);
  });

  test('has the English placeholders, and the plural forms of its own grammar', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories.sort();
    for (const [key, message] of messages) {
      const source = english.get(key);
      if (!isPlural(source)) {
        expect([key, placeholdersOf(message)]).toEqual([key, placeholdersOf(source)]);
        continue;
      }
      expect([key, Object.keys(message).sort()]).toEqual([key, forms]);
      for (const [form, text] of Object.entries(message)) {
        // Arabic says "one" and "two" with the noun alone.
        const spellsCount = language === 'ar' && ['one', 'two'].includes(form);
        expect([key, placeholdersOf(spellsCount ? `${text} %{count}` : text)]).toEqual([
          key,
          placeholdersOf(source.other),
        ]);
      }
    }
  });

  test('finds a form for every kind of count', () => {
    const { t } = createWording(language, messagesOf(language), language);
    for (const count of [-3, 0, 1, 1.5, 2, 5, 11, 100, 1_000_000]) {
      expect(t('unit.days', { count })).not.toMatch(/missing|undefined|%\{/);
    }
  });

  if (language !== 'en') {
    test('leaves no English sentence untranslated', () => {
      const isSentence = (text) => typeof text === 'string' && /[a-z]+ [a-z]+ [a-z]+/.test(text);
      expect(messages.filter(([key, text]) => isSentence(text) && text === english.get(key))).toEqual([]);
    });
  }
});
