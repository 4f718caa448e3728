import { useState } from 'react';
import { Footer } from '@/components/map/Footer/Footer';
import { StatusStrip } from '@/components/map/Header/StatusStrip';
import { Toolbar } from '@/components/map/Header/Toolbar';
import { HomeMap } from '@/components/map/HomeMap';
import { LayersPanel } from '@/components/map/Layers/LayersPanel';
import { MapToolProvider } from '@/contexts/MapToolContext';

export function MapScreen() {
  const [layersOpen, setLayersOpen] = useState(false);
  return (
    <MapToolProvider>
      <StatusStrip />
      <Toolbar layersOpen={layersOpen} onLayers={setLayersOpen} />
      <HomeMap />
      {layersOpen ? <LayersPanel onClose={() => setLayersOpen(false)} /> : <Footer />}
    </MapToolProvider>
  );
}
