import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { RECENT_ROW_COUNT } from '../../src/shared/database/pageCandidates.js';
import { builds } from '../../src/shared/database/tables/builds.js';
import { buildSearchDocuments } from '../../src/shared/database/tables/derived.js';
import { normalizeText } from '../../src/shared/http/text.schemas.js';
import { THEME_NAMES } from '../../src/themes/themeCatalog.js';
import { blockUser, createListedBuild, createListedBuilds } from '../support/communityFactories.js';
import { createUser } from '../support/factories.js';
import { fetchAllPages, getIds } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

let owner;

beforeEach(async () => {
  owner = await createUser(server, { handle: 'mira_builds', displayName: 'Zoë Okafor' });
});

async function searchBuildIds(q, query = {}) {
  const pages = await fetchAllPages(server, owner, '/search', { q, ...query });
  return pages.flatMap((page) => getIds(page.builds));
}

/** Stands for builds that match no search, which would take seconds to insert through triggers. */
async function insertEmptyDocuments(documentCount, publishedAt) {
  const { database } = server.context;
  await database.insert(buildSearchDocuments).select(sql`
    select gen_random_uuid(), ${owner.id}, ${publishedAt}, 'other', ''
    from generate_series(1, ${documentCount})`);
  onTestFinished(async () => {
    await database.delete(buildSearchDocuments);
  });
}

describe('matching of titles', () => {
  it.each([
    ['falcon', 'Millennium Falcon'],
    ['FAL  mill ', 'Millennium Falcon'],
    ['millennium', 'Millennium Falcon'],
    ['wing', 'X-Wing'],
    ['x-wing', 'X-Wing'],
    ['x wing', 'X-Wing'],
    ['x-wi', 'X–Wing'],
    ['xwing', 'X-wing'],
    ['xwi', 'X–Wing'],
    ['r2d2', 'R2-D2'],
    ['atat', 'Walker (AT-AT)'],
    ['lukes', "Luke's Landspeeder"],
    ['lukes fighter xwing', 'Luke’s X-Wing Fighter'],
    ['shield', 'S.H.I.E.L.D. Helicarrier'],
    ['spiderman', 'Spider-Man™'],
    ['ucs', 'Falcon (UCS)'],
    ['poe’s', "Poe's Fighter"],
    ['"big"', 'The “Big” One'],
    ['100%', '100% Original'],
    ['ac\\d', 'AC\\DC Stage'],
    ['1:8', 'Racer 1:8'],
    ['#7', 'Racer #7'],
    ['LEGO® Hogwarts™', 'Lego Hogwarts'],
    ['Hogwarts™: Hall', 'Hogwarts™: Great Hall'],
    ['cafe', 'Café Corner'],
    ['CAFÉ', 'Cafe Corner'],
    ['cafe\u0301', 'Café Corner'],
    ['strasse', 'Straße'],
    ['lodz', 'Łódź'],
    ['istanbul isik', 'İstanbul Işık'],
    ['nha tho duc', 'Nhà thờ Đức Bà'],
    ['зам', 'Большой ЗАМОК'],
    ['ΚΑΣ', 'Κάστρο'],
    ['قلعة', 'قَلْعَة'],
    ['किल', 'लाल किला'],
    ['タワー', '東京タワー'],
    ['ปราสาท', 'บ้านปราสาท'],
    ['경복', '경복궁'],
    ['ｆａｌ', 'Falcon'],
    ['🚀', 'Moon🚀'],
  ])('finds with %j the title %j', async (text, title) => {
    const build = await createListedBuild(server, owner, { title });

    expect(await searchBuildIds(text)).toEqual([build.id]);
  });

  it.each([
    ['alcon', 'Millennium Falcon'],
    ['falcon crane', 'Millennium Falcon'],
    ['millennial', 'Millennium Falcon'],
    ['x-wing', 'X-Ray Wing'],
    ['xwing', 'X - Wing'],
    ['%', 'Millennium Falcon'],
    ['f%n', 'Millennium Falcon'],
    ['f_lcon', 'Millennium Falcon'],
    ['"falcon"', 'Millennium Falcon'],
    ["'", 'Millennium Falcon'],
    ['\\', 'Millennium Falcon'],
    ['мок', 'Замок'],
    ['ला', 'किला'],
  ])('does not find with %j the title %j', async (text, title) => {
    await createListedBuild(server, owner, { title });

    expect(await searchBuildIds(text)).toEqual([]);
  });

  it('folds other scripts although the text has the C collation', async () => {
    const { rows } = await server.context.database.execute(
      sql`select fold_search_text('«ЗАМОК» Été' collate "C") as text`
    );

    expect(rows).toEqual([{ text: ' « замок» ete' }]);
  });

  it('finds any title by its own text', async () => {
    const titles = fc
      .string({ unit: 'grapheme', maxLength: 20 })
      .map((text) => normalizeText(`a${text}`));

    await fc.assert(
      fc.asyncProperty(titles, async (title) => {
        await server.context.database.delete(builds);
        const build = await createListedBuild(server, owner, { title });

        expect(await searchBuildIds(title)).toEqual([build.id]);
      }),
      { seed: 3, numRuns: 50 }
    );
  });
});

describe('matching of other fields', () => {
  it.each(['7519', '#75192', '75192-1', '@mira', 'mira_b', 'builds', 'zoe', 'okafor falcon star'])(
    'finds a build by its set number, builder or theme with %j',
    async (text) => {
      const build = await createListedBuild(server, owner, {
        title: 'Falcon',
        theme: 'star-wars',
        setNumber: '75192-1',
      });

      expect(await searchBuildIds(text)).toEqual([build.id]);
    }
  );

  it('does not find set 6020-1 as set 60201', async () => {
    await createListedBuild(server, owner, { setNumber: '6020-1' });

    expect(await searchBuildIds('60201')).toEqual([]);
  });

  it.each(Object.entries(THEME_NAMES))('finds the theme %s by the name %j', async (theme, name) => {
    const build = await createListedBuild(server, owner, { theme });

    expect(await searchBuildIds(name)).toEqual([build.id]);
  });

  it.each(['', ' ', '@', '\u0301'])('finds nothing for the empty text %j', async (text) => {
    await createListedBuild(server, owner);

    expect(await searchBuildIds(text)).toEqual([]);
  });
});

describe('theme chips', () => {
  let ids;

  beforeEach(async () => {
    const createBuildId = async (title, theme) =>
      (await createListedBuild(server, owner, { title, theme })).id;
    ids = {
      mobileCrane: await createBuildId('Mobile Crane', 'technic'),
      goKart: await createBuildId('Go-Kart', 'technic'),
      harborCrane: await createBuildId('Harbour Crane', 'city'),
      techLab: await createBuildId('Tech Lab', 'city'),
    };
  });

  it('omits the City build "Tech Lab" for "tech" with the Technic chip', async () => {
    expect(await searchBuildIds('tech', { theme: 'technic' })).toEqual([
      ids.goKart,
      ids.mobileCrane,
    ]);
  });

  it('includes "Tech Lab" for "tech" without a chip', async () => {
    expect(await searchBuildIds('tech', { theme: '', type: '' })).toEqual([
      ids.techLab,
      ids.goKart,
      ids.mobileCrane,
    ]);
  });

  it('lists only the Technic crane for "crane" with the Technic chip', async () => {
    expect(await searchBuildIds('crane', { theme: 'technic' })).toEqual([ids.mobileCrane]);
  });

  it('lists the whole theme for a chip without text', async () => {
    expect(await searchBuildIds('', { theme: 'city' })).toEqual([ids.techLab, ids.harborCrane]);
  });
});

describe('edits', () => {
  it('follows a changed title', async () => {
    const build = await createListedBuild(server, owner, { title: 'Crane' });

    await server.sendRequest(owner, 'PATCH', `/builds/${build.id}`, { title: 'Digger' });

    expect(await searchBuildIds('digger')).toEqual([build.id]);
    expect(await searchBuildIds('crane')).toEqual([]);
  });

  it('follows a changed handle and display name', async () => {
    const build = await createListedBuild(server, owner);

    await server.sendRequest(owner, 'PUT', '/me/profile', {
      handle: 'studio',
      displayName: 'Ines',
    });

    expect(await searchBuildIds('studio ines')).toEqual([build.id]);
    expect(await searchBuildIds('mira')).toEqual([]);
  });

  it('follows builds that are published while their owner is renamed', async () => {
    const buildIds = getIds(await createListedBuilds(server, owner, 6, { isPublished: false }));
    const switches = { showPhotos: true, allowExport: true };

    await Promise.all([
      ...buildIds.map((id) =>
        server.sendRequest(owner, 'PUT', `/builds/${id}/publication`, switches)
      ),
      server.sendRequest(owner, 'PUT', '/me/profile', { handle: 'studio', displayName: 'Ines' }),
    ]);

    expect(await searchBuildIds('studio')).toEqual(buildIds.reverse());
  });
});

describe('paging', () => {
  it('lists matches from the newest rows, the latest months and earlier years in order', async () => {
    const createMatches = (buildCount, date) =>
      createListedBuilds(server, owner, buildCount, {
        title: 'Millennium X-Wing Café 東京',
        theme: 'star-wars',
        publishedAt: new Date(date),
      });
    const groups = [
      await createMatches(25, '2024-03-01'),
      await createMatches(2, '2025-12-31T23:59:59.999Z'),
      await createMatches(2, '2026-01-01'),
      await createMatches(25, '2026-05-31'),
      await createMatches(1, '2026-06-20'),
    ];
    await insertEmptyDocuments(RECENT_ROW_COUNT, new Date('2026-06-10'));
    await insertEmptyDocuments(RECENT_ROW_COUNT, new Date('2025-01-01'));

    const foundIds = await searchBuildIds('millennium x-wi cafe 京', { theme: 'star-wars' });

    expect(foundIds).toEqual(groups.flatMap((group) => getIds(group).sort()).reverse());
  });

  it("fills a page although a blocked builder's matches are newer", async () => {
    const blockedBuilder = await createUser(server);
    const visibleBuild = await createListedBuild(server, owner);
    await createListedBuilds(server, blockedBuilder, 25);
    await blockUser(server, owner, blockedBuilder);

    expect(await searchBuildIds('cottage')).toEqual([visibleBuild.id]);
  });
});
