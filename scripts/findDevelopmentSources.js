/** Returns the entries of a source map's `sources` that are in dev/ or test/. */
export function findDevelopmentSources(sources) {
  // Without this check, a change in the path format would make every bundle look clean.
  if (!sources.includes("/App.js")) {
    throw new Error(
      'sources does not contain "/App.js", so its paths are not relative to the root',
    );
  }
  return sources.filter((source) => /^\/(dev|test)\//.test(source));
}
