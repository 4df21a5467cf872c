interface TranscriptTracker {
  /** Returns, in lower case, the words that no transcript since the last reset contained. */
  extractNewWords(transcript: string): string[];
  resetTranscript(): void;
}

/**
 * A recogniser repeats its whole transcript with each result and revises earlier words, which
 * shifts indexes. Words are therefore identified by their occurrence count.
 */
export function createTranscriptTracker(): TranscriptTracker {
  const reportedCounts = new Map<string, number>();
  return {
    extractNewWords(transcript) {
      const counts = new Map<string, number>();
      const newWords: string[] = [];
      for (const word of transcript.toLowerCase().match(/[^\s.,!?]+/g) ?? []) {
        const count = (counts.get(word) ?? 0) + 1;
        counts.set(word, count);
        if (count > (reportedCounts.get(word) ?? 0)) {
          reportedCounts.set(word, count);
          newWords.push(word);
        }
      }
      return newWords;
    },
    resetTranscript: () => reportedCounts.clear(),
  };
}
