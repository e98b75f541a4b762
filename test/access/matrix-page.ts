import { format } from 'prettier';

const INTRODUCTION = `# Who may call what

\`test/access/matrix.it.spec.ts\` calls every route as eleven callers, and writes this page from the
answers. It fails when the page is out of date: renew it with \`npx vitest run test/access -u\`.

| Caller | Is |
| --- | --- |
| guest | Not signed in |
| newcomer | Signed in, with no account |
| owner | The investor whose order, plan, card or the like the request names |
| other | Another investor |
| frozen | An investor whose account is frozen |
| agent, moderator, operations, compliance, administrator | A member of staff with that one role |
| feed | The holder of \`FEED_TOKEN\` |

A caller who is not listed gets 401 or 403. Outside \`/staff\`, a member of staff is a guest. A route
marked † names something of the owner's: anybody else gets the answer for an id that does not exist.
`;

function linesOf(routes, isOwned) {
  const paths = [...new Set(routes.map(({ path }) => path))];
  const areaOf = (path) => path.match(/^(\/staff)?\/[^/]+/)[0];
  function entryOf(path) {
    const methods = routes
      .filter((route) => route.path === path)
      .map((route) => route.method + (isOwned(route) ? '†' : ''));
    return `${methods.join(' ')} \`${path}\``;
  }
  return [...new Set(paths.map(areaOf))].map(
    (area) =>
      `- ${paths
        .filter((path) => areaOf(path) === area)
        .map(entryOf)
        .join(', ')}`,
  );
}

/** The routes, under a heading for each set of callers that gets in. */
export function matrixPage(routes, admittedTo, isOwned) {
  const headingOf = (route) => admittedTo(route).join(', ');
  const rank = (heading) => (heading.includes('owner') ? 100 : 0) + heading.split(',').length;
  const headings = [...new Set(routes.map(headingOf))].sort(
    (one, other) => rank(other) - rank(one),
  );
  const sections = headings.map((heading) => {
    const own = routes.filter((route) => headingOf(route) === heading);
    return `## Open to ${heading}\n\n${linesOf(own, isOwned).join('\n')}\n`;
  });
  return format([INTRODUCTION, ...sections].join('\n'), { parser: 'markdown' });
}
