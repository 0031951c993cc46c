import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DURATIONS } from '../../constants/tokens';
import type { TextRange } from '../../domain/quickAdd/buildTitle';
import { parsePhrase, type ParsedPhrase, type PhraseOptions } from '../../domain/quickAdd/parsePhrase';
import { shiftRanges } from '../../domain/quickAdd/shiftRanges';
import { toLocalDateTime } from '../../domain/time/timeZones';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';

interface Phrase {
  text: string;
  /** Null while `text` is blank. */
  parsed: ParsedPhrase | null;
  changeText: (text: string) => void;
  /** Returns the words in `ranges` to the title. */
  ignoreRanges: (ranges: readonly TextRange[]) => void;
}

/** Holds the typed phrase and parses it on each change. The parser is first run once `isActive` is true. */
export function usePhrase(isActive: boolean): Phrase {
  const { t } = useTranslation();
  const { language, localeTag } = useFormat();
  const { date, time } = toLocalDateTime(
    useAppState((state) => state.now),
    useAppState((state) => state.timeZone),
  );
  const [{ text, ignoredRanges }, setInput] = useState({ text: '', ignoredRanges: [] as TextRange[] });
  const options = useMemo(
    (): PhraseOptions => ({ language, locale: localeTag, now: `${date}T${time}` }),
    [language, localeTag, date, time],
  );
  const parsed = useMemo(
    () => (text.trim() ? parsePhrase(text, { ...options, ignoredRanges }) : null),
    [text, options, ignoredRanges],
  );

  // The first parse builds the word indexes. Running it after the opening animation keeps it off the first keystroke.
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => parsePhrase(t('quickAdd.examples.appointment'), options), DURATIONS.slow);
    return () => clearTimeout(timer);
  }, [isActive, options, t]);

  return {
    text,
    parsed,
    changeText: (nextText) =>
      setInput((input) => ({ text: nextText, ignoredRanges: shiftRanges(input.ignoredRanges, input.text, nextText) })),
    ignoreRanges: (ranges) => setInput((input) => ({ ...input, ignoredRanges: [...input.ignoredRanges, ...ranges] })),
  };
}
