export const GLUCOSE_UNITS = ['mg_dl', 'mmol_l'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;
export const HBA1C_UNITS = ['hba1c_percent', 'mmol_mol'] as const;

/** The units in which readings are shown and typed. */
export interface UnitSettings {
  glucoseUnit: (typeof GLUCOSE_UNITS)[number];
  weightUnit: (typeof WEIGHT_UNITS)[number];
  temperatureUnit: (typeof TEMPERATURE_UNITS)[number];
  hba1cUnit: (typeof HBA1C_UNITS)[number];
}

export const STORED_UNITS: UnitSettings = {
  glucoseUnit: 'mg_dl',
  weightUnit: 'kg',
  temperatureUnit: 'celsius',
  hba1cUnit: 'hba1c_percent',
};

// ISO 3166-1 codes of the regions whose home devices and lab reports do not use the stored unit.
const US_REGIONS = 'US AS GU MP PR UM VI';
const POUND_REGIONS = `${US_REGIONS} BS BZ CA JM KY LR`.split(' ');
const FAHRENHEIT_REGIONS = `${US_REGIONS} BD BS BZ IN KY LR NP PK`.split(' ');
const MMOL_L_REGIONS = (
  'AM AU BA BG BY CA CH CN CZ DK EE FI GB HK HR HU IE IS KG KZ LT LV MD ME MK MT MY NL NO NZ ' +
  'RS RU SE SG SI SK UA UZ VN ZA'
).split(' ');
const MMOL_MOL_REGIONS = 'CZ DK FI GB IE IT NL NO NZ SE'.split(' ');

export function getRegionalUnits(region: string): UnitSettings {
  return {
    glucoseUnit: MMOL_L_REGIONS.includes(region) ? 'mmol_l' : 'mg_dl',
    weightUnit: POUND_REGIONS.includes(region) ? 'lb' : 'kg',
    temperatureUnit: FAHRENHEIT_REGIONS.includes(region) ? 'fahrenheit' : 'celsius',
    hba1cUnit: MMOL_MOL_REGIONS.includes(region) ? 'mmol_mol' : 'hba1c_percent',
  };
}
