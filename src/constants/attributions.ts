export interface Attribution {
  title: string;
  notice: string;
  links: { label: string; url: string }[];
}

const OPEN_GOVERNMENT_LICENSE = {
  label: 'Open Government Licence',
  url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
};

/** Must be consistent with data/README.md and assets/fonts/OFL.txt. */
export const ATTRIBUTIONS: Attribution[] = [
  {
    title: 'UK foods',
    notice:
      "Contains public sector information licensed under the Open Government Licence v3.0. Source: McCance and Widdowson's The Composition of Foods Integrated Dataset 2021, Public Health England. Public Health England does not endorse Sorrel.",
    links: [OPEN_GOVERNMENT_LICENSE],
  },
  {
    title: 'Branded products',
    notice:
      'Contains information from Open Food Facts and its contributors, made available under the Open Database License 1.0. Its contents are under the Database Contents License 1.0. Recipes change, so check the label.',
    links: [
      { label: 'Open Food Facts', url: 'https://world.openfoodfacts.org' },
      {
        label: 'Open Database License',
        url: 'https://opendatacommons.org/licenses/odbl/1-0/',
      },
    ],
  },
  {
    title: 'Portion sizes',
    notice:
      'U.S. Department of Agriculture, Agricultural Research Service. FoodData Central. Public domain.',
    links: [{ label: 'FoodData Central', url: 'https://fdc.nal.usda.gov' }],
  },
  {
    title: 'Bank holidays',
    notice:
      'From GOV.UK. Contains public sector information licensed under the Open Government Licence v3.0.',
    links: [OPEN_GOVERNMENT_LICENSE],
  },
  {
    title: 'Typeface',
    notice:
      'Literata. Copyright 2017 The Literata Project Authors. Licensed under the SIL Open Font License, Version 1.1.',
    links: [
      { label: 'SIL Open Font License', url: 'https://scripts.sil.org/OFL' },
    ],
  },
  {
    title: 'Icons',
    notice:
      'Material Design Icons by Pictogrammers, licensed under the Apache License 2.0.',
    links: [
      {
        label: 'Apache License',
        url: 'https://www.apache.org/licenses/LICENSE-2.0',
      },
    ],
  },
];
