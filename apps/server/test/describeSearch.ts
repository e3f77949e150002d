function describeLengths(lengths) {
  const isRange = lengths.length > 2 && lengths.at(-1) - lengths[0] === lengths.length - 1;
  return isRange ? `${lengths[0]}-${lengths.at(-1)}` : lengths.join('|');
}

function describeOperand(filter) {
  switch (filter.type) {
    case 'length':
      return describeLengths(filter.lengths);
    case 'letterAt':
      return `${filter.index} ${filter.letters}`;
    case 'letterCount':
      return `${filter.letters} ${filter.minCount}-${filter.maxCount}`;
    default:
      return filter.alternatives?.join('|') ?? filter.letters ?? filter.pattern ?? filter.shape;
  }
}

/** Formats a result of `parseRequest` as one line: `length 5, not endsWith S, unrecognized happy`. */
export function describeSearch(response) {
  if (!response) {
    return 'refused';
  }
  const { rack, filters, unrecognizedWords } = response;
  return [
    rack && `rack ${rack}`,
    ...filters.map(
      (filter) => `${filter.isNegated ? 'not ' : ''}${filter.type} ${describeOperand(filter)}`,
    ),
    unrecognizedWords.length > 0 && `unrecognized ${unrecognizedWords.join(' ')}`,
  ]
    .filter(Boolean)
    .join(', ');
}
