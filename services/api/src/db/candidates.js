import { listNearbyMarkets, listTokenTerms } from '@dwindle/catalog';
import { runQuery } from './connection.js';
import { DRINK_COLUMNS } from './drinks.js';
import { createTsquery } from './lexemes.js';

const CANDIDATE_COUNT = 240;
const SIMILAR_WORD_COUNT = 8;
// Bounds the imported rows read for one filter, so that a broad query stays cheap as the table
// grows. A query with more matches than this sees a sample of them, and all of the seed's.
const SCAN_ROW_COUNT = 300;

const CANDIDATES_SQL = `
  select distinct ${DRINK_COLUMNS}, source
  from unnest(:filters ::tsquery[]) as filter_query,
  lateral (
    select * from (
      (select * from drinks where source = 'seed' and terms @@ filter_query)
      union all
      (select * from drinks where source = 'import' and terms @@ filter_query
        and market = :market limit :scanRowCount)
      union all
      (select * from drinks where source = 'import' and terms @@ filter_query
        and market <> :market limit :scanRowCount)
    ) as matches
    order by
      (select count(*) from unnest(:tokenQueries ::tsquery[]) as token where terms @@ token) desc,
      source = 'seed' desc,
      market = :market desc,
      market = any(:nearbyMarkets) desc,
      length(terms),
      id
    limit :countPerFilter
  ) as candidates
  order by source desc, brand, name, id`;

const SIMILAR_WORDS_SQL = `
  select typo, word
  from unnest(:typos ::text[]) as typo,
  lateral (
    select word from search_words
    where word % typo and abs(length(word) - length(typo)) <= 2
    order by word <-> typo, word
    limit :wordCount
  ) as similar_words`;

function createTokenQueries(tokens, termLists) {
  // A size that no can has gives an empty query.
  return tokens.map((token, index) => createTsquery(token, termLists[index])).filter(Boolean);
}

function createConjunction(tokenQueries) {
  return tokenQueries.map(query => `(${query})`).join(' & ');
}

/** Selects the best rows for each of `filters`: those that match the most `tokenQueries`. */
async function selectCandidates(database, { filters, tokenQueries, market }) {
  const { rows } = await runQuery(
    database.raw(CANDIDATES_SQL, {
      filters,
      tokenQueries,
      market,
      nearbyMarkets: listNearbyMarkets(market),
      scanRowCount: SCAN_ROW_COUNT,
      countPerFilter: Math.ceil(CANDIDATE_COUNT / filters.length),
    })
  );
  return rows;
}

/** Replaces each fuzzy term with the indexed words that have the most trigrams in common with it. */
async function expandFuzzyTerms(database, termLists) {
  const fuzzyTerms = termLists.flat().filter(term => term.isFuzzy);
  const typos = [...new Set(fuzzyTerms.map(term => term.text))];
  const { rows } = await runQuery(
    database.raw(SIMILAR_WORDS_SQL, { typos, wordCount: SIMILAR_WORD_COUNT })
  );

  function listSimilarTerms({ text }) {
    return rows.filter(row => row.typo === text).map(row => ({ text: row.word, isPrefix: false }));
  }
  return termLists.map(terms =>
    terms.flatMap(term => (term.isFuzzy ? listSimilarTerms(term) : term))
  );
}

/** Finds drinks that match every token as typed: by prefix, synonym or size. */
export async function findExactCandidates(database, tokens, market) {
  const tokenQueries = createTokenQueries(tokens, listTokenTerms(tokens, { allowsTypos: false }));
  const filters = [createConjunction(tokenQueries)];
  return selectCandidates(database, { filters, tokenQueries, market });
}

/** Finds drinks that match every token once typos are corrected, and those that match only some. */
export async function findApproximateCandidates(database, tokens, market) {
  const termLists = await expandFuzzyTerms(database, listTokenTerms(tokens, { allowsTypos: true }));
  const tokenQueries = createTokenQueries(tokens, termLists);
  const filters = [createConjunction(tokenQueries), ...tokenQueries];
  return selectCandidates(database, { filters, tokenQueries, market });
}
