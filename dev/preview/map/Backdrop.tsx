import { divIcon, geoJSON, layerGroup, marker, type LayerGroup, type Map } from 'leaflet';
import { useEffect } from 'react';
import { useMap } from 'react-leaflet';
import towns from '../../../server/data/towns.json';

const COUNTIES_URL: string = require('../../../server/data/counties.geojson');
const TOWNS_NAMED = 6;
const LARGEST_FIRST = [...towns].sort((first, second) => second.population - first.population);

function nameLargestTowns(map: Map, names: LayerGroup): void {
  const inView = LARGEST_FIRST.filter((town) => map.getBounds().contains(town));
  names.clearLayers();
  for (const town of inView.slice(0, TOWNS_NAMED)) {
    const icon = divIcon({ html: town.name, className: 'town' });
    marker(town, { icon, interactive: false, keyboard: false, pane: 'shadowPane' }).addTo(names);
  }
}

async function drawCounties(layer: LayerGroup): Promise<void> {
  const response = await fetch(COUNTIES_URL);
  geoJSON(await response.json(), { style: { className: 'county' }, interactive: false }).addTo(
    layer,
  );
}

/** County outlines and town names, in place of map tiles. */
export function Backdrop(): null {
  const map = useMap();

  useEffect(() => {
    const names = layerGroup().addTo(map);
    drawCounties(layerGroup().addTo(map));
    nameLargestTowns(map, names);
    map.on('moveend', () => nameLargestTowns(map, names));
  }, [map]);
  return null;
}
