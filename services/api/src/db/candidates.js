import { listNearbyMarkets, listTokenLookups } from '@dwindle/catalog';
import { runQuery } from './connection.js';
import { DRINK_COLUMNS } from './drinks.js';
import { createTsquery } from './lexemes.js';

const CANDIDATE_COUNT = 150;
const SIMILAR_WORD_COUNT = 8;
// Bounds the imported rows read for one filter, so that a broad query stays cheap as the table
// grows. A query with more matches than this sees a sample of them, and all of the seed's.
const SCAN_ROW_COUNT = 1000;

// Ranking breaks ties by a can's row count and then by input order. One row for each imported can,
// listed after the seed's rows, keeps a crowd-sourced duplicate from outranking the seed.
const CANDIDATES_SQL = `
  select distinct ${DRINK_COLUMNS}, source
  from unnest(:filters ::tsquery[]) as filter_query,
  lateral (
    select * from (
      (select * from drinks where source = 'seed' and terms @@ filter_query)
      union all
      (
        select distinct on (size_ml, caffeine_mg, name, brand) * from (
          select * from drinks where source = 'import' and terms @@ filter_query limit :scanRowCount
        ) as imported
        order by size_ml, caffeine_mg, name, brand, market = :market desc, id
      )
    ) as matches
    order by
      (select count(*) from unnest(:filters ::tsquery[]) as query where terms @@ query) desc,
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

/** Selects the best rows for each tsquery in `filters`, preferring rows that match several. */
export async function selectCandidates(database, filters, market) {
  const { rows } = await runQuery(
    database.raw(CANDIDATES_SQL, {
      filters,
      market,
      nearbyMarkets: listNearbyMarkets(market),
      scanRowCount: SCAN_ROW_COUNT,
      countPerFilter: Math.ceil(CANDIDATE_COUNT / filters.length),
    })
  );
  return rows;
}

/** Replaces each fuzzy lookup with the indexed words that share the most trigrams with it. */
async function expandFuzzyLookups(database, lookupLists) {
  const fuzzyLookups = lookupLists.flat().filter(lookup => lookup.maxEditDistance);
  if (fuzzyLookups.length === 0) {
    return lookupLists;
  }
  const typos = [...new Set(fuzzyLookups.map(lookup => lookup.text))];
  const { rows } = await runQuery(
    database.raw(SIMILAR_WORDS_SQL, { typos, wordCount: SIMILAR_WORD_COUNT })
  );

  function listCorrections({ text }) {
    return rows.filter(row => row.typo === text).map(row => ({ text: row.word }));
  }
  return lookupLists.map(lookups =>
    lookups.flatMap(lookup => (lookup.maxEditDistance ? listCorrections(lookup) : lookup))
  );
}

/** Returns a tsquery for each of `tokens`, except for a size that no can has. */
export async function createTokenQueries(database, tokens, { allowsTypos }) {
  const lookupLists = await expandFuzzyLookups(database, listTokenLookups(tokens, { allowsTypos }));
  return tokens.map((token, index) => createTsquery(token, lookupLists[index])).filter(Boolean);
}
