import { readdirSync } from 'node:fs';
import path from 'node:path';

// A layer may import the layers after it.
const LAYERS = ['app', 'screens', 'widgets', 'commands', 'features', 'shared'];

const CORE_FEATURE_DEPENDENCIES = {
  settings: [],
  lock: ['settings'],
  profile: ['settings'],
  medicines: ['settings'],
  readings: ['settings'],
  doses: ['medicines', 'settings'],
  reminders: ['doses', 'medicines', 'readings', 'settings'],
  insights: ['doses', 'medicines', 'readings', 'settings'],
};

const FEATURE_DEPENDENCIES = {
  ...CORE_FEATURE_DEPENDENCIES,
  backup: [...Object.keys(CORE_FEATURE_DEPENDENCIES), 'export'],
  export: Object.keys(CORE_FEATURE_DEPENDENCIES),
  import: ['profile', 'readings', 'settings'],
};

const layerZones = LAYERS.map((layer, index) => ({
  target: `src/${layer}`,
  from: 'src',
  except: LAYERS.slice(index),
  message: `Imports run one way: ${LAYERS.join(' → ')}. Only index.js imports src/native.`,
}));

// A directory that FEATURE_DEPENDENCIES does not list may import no other feature.
const featureZones = readdirSync(path.join(import.meta.dirname, '../src/features')).map(feature => {
  const dependencies = FEATURE_DEPENDENCIES[feature] ?? [];
  return {
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature, ...dependencies],
    message: `Features that ${feature} may import: ${dependencies.join(', ') || 'none'}.`,
  };
});

/** The `zones` option of import/no-restricted-paths. */
export const IMPORT_ZONES = [
  ...layerZones,
  ...featureZones,
  {
    target: 'src/native',
    from: 'src',
    except: ['native', 'shared'],
    message: 'src/native may import src/shared alone.',
  },
  {
    target: ['benchmarks', 'dev', 'e2e', 'scripts', 'test/builders', 'test/fakes', 'test/support'],
    from: 'src/native',
    message: 'Only index.js imports src/native.',
  },
  {
    target: ['src', 'index.js'],
    from: ['benchmarks', 'dev', 'e2e', 'scripts', 'test'],
    message: 'The phone app must not contain development code.',
  },
];
