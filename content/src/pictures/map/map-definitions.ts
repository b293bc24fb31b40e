export interface MapDefinition {
  names: { ar: string; en: string };
  /** In degrees. */
  bounds: [west: number, south: number, east: number, north: number];
  /** The length of a degree of latitude in degrees of longitude. The default is true at the map's middle. */
  latitudeStretch?: number;
  resolution: '10m' | '50m' | '110m';
  /** The areas that are always coloured. */
  areaColors?: Record<string, string>;
  /** Words that stand for several features. */
  groups: Partial<Record<string, string>>;
}

const PALESTINE: Omit<MapDefinition, 'bounds'> = {
  names: { ar: 'خريطة فلسطين', en: 'Map of Palestine' },
  resolution: '10m',
  areaColors: {
    'coastal-plain': '#BFE3A0',
    highlands: '#DDB98A',
    'marj-ibn-amer': '#BFE3A0',
    'jordan-valley': '#8FCB94',
    naqab: '#F7DC8F',
  },
  groups: {
    cities: 'jerusalem gaza haifa jaffa nablus hebron safad beersheba',
    waters: 'mediterranean dead-sea lake-tiberias jordan',
    terrain: 'coastal-plain highlands jordan-valley naqab',
  },
};

export const MAP_DEFINITIONS: Record<string, MapDefinition> = {
  palestine: { ...PALESTINE, bounds: [32.7, 29.28, 37.2, 33.42] },
  'palestine-north': { ...PALESTINE, bounds: [33.85, 31.12, 36.35, 33.36] },
  'palestine-center': {
    ...PALESTINE,
    bounds: [34.5, 31.4, 35.85, 32.56],
    groups: { cities: 'jerusalem hebron bethlehem ramallah jericho nablus jenin tulkarm jaffa' },
  },
  levant: {
    names: { ar: 'خريطة بلاد الشام', en: 'Map of the Levant' },
    bounds: [31.8, 28.9, 42.2, 37.5],
    resolution: '50m',
    groups: {
      cities: 'jerusalem damascus beirut amman aleppo',
      waters: 'mediterranean dead-sea orontes euphrates',
    },
  },
  iraq: {
    names: { ar: 'خريطة العراق', en: 'Map of Iraq' },
    bounds: [37.5, 28.3, 51, 38.3],
    resolution: '50m',
    groups: { cities: 'baghdad mosul basra babylon', waters: 'tigris euphrates arabian-gulf' },
  },
  arabia: {
    names: { ar: 'خريطة شبه الجزيرة العربية', en: 'Map of the Arabian Peninsula' },
    bounds: [29, 10.5, 62, 37],
    resolution: '50m',
    groups: {
      cities: 'mecca medina sanaa',
      waters: 'red-sea arabian-gulf arabian-sea',
      lands: 'hejaz najd yemen empty-quarter',
    },
  },
  'arab-world': {
    names: { ar: 'خريطة الوطن العربي', en: 'Map of the Arab world' },
    bounds: [-20, -3, 63, 45],
    resolution: '50m',
    groups: {
      waters: 'mediterranean red-sea arabian-gulf atlantic',
      lands: 'maghreb egypt levant iraq arabian-peninsula',
    },
  },
  world: {
    names: { ar: 'خريطة العالم', en: 'Map of the world' },
    bounds: [-180, -90, 180, 90],
    latitudeStretch: 1.35,
    resolution: '110m',
    areaColors: {
      asia: '#F7DC8F',
      africa: '#F5B98A',
      europe: '#D3BDF2',
      'north-america': '#B5DE9A',
      'south-america': '#F6B3B0',
      australia: '#E3C49B',
      antarctica: '#FFFFFF',
    },
    groups: {
      continents: 'asia africa europe north-america south-america australia antarctica',
      oceans: 'pacific atlantic indian arctic southern',
    },
  },
};
