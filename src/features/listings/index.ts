export { CountySheet } from './CountySheet';
export { PetTypePill, TypeSegments } from './filterControls';
export { ListingBadge } from './ListingBadge';
export { pagingOf, type Paging } from './PagingFooter';
export { SkeletonRows } from './SkeletonRows';
export { SummaryList } from './SummaryList';
export { SummaryRow } from './SummaryRow';
export { useKnownSummary, useOpenListing } from './useOpenListing';
export { describeDistance, describeHowLongAgo, titleOf } from './wording';
