export { loadCloseMatches } from './closeLoader';
export { indexDirectory, type DirectoryIndex } from './directoryIndex';
export { foldName } from './fold';
export { highlight, type NameSegment } from './highlight';
export { findFamilies, findGroups, findPeople, type Found } from './lists';
export { letterHeading, letterSections, type LetterSection } from './sections';
export type {
  DirectorySource,
  Gathering,
  MatchReasons,
  SearchFilters,
  SearchResult,
} from './types';
