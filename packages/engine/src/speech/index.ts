export { convertTranscript, type LetterField } from './convertTranscript';
export { getSpokenTerms, type SpokenTerm } from './spokenTerms';
