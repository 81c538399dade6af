export interface BundledPlace {
  name: string;
  /** Other names that people call it by. */
  nicknames?: string[];
  address: string;
  lat: number;
  lon: number;
  /** The category that a line here most likely has, or what the place is when it only orients. */
  kind:
    | 'food'
    | 'popup'
    | 'sample_sale'
    | 'restroom'
    | 'attraction'
    | 'other'
    | 'station'
    | 'neighborhood';
}

export type CrossStreet = [name: string, lat: number, lon: number];
