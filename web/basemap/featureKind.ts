/** The `kind` property of each feature that scripts/geodata writes and the style reads. */
export type FeatureKind =
  | 'beyond'
  | 'city'
  | 'park'
  | 'lake'
  | 'main-street'
  | 'side-street'
  | 'borough-name'
  | 'town-name'
  | 'water-name'
  | 'big-park-name'
  | 'park-name'
  | 'neighborhood-name'
  | 'landmark'
  | 'station'
  | 'street-name'
  | 'side-street-name'
  | 'corner';
