import { Footer } from '@/components/map/Footer/Footer';
import { StatusStrip } from '@/components/map/Header/StatusStrip';
import { Toolbar } from '@/components/map/Header/Toolbar';
import { HomeMap } from '@/components/map/HomeMap';
import { MapToolProvider } from '@/contexts/MapToolContext';

export function MapScreen() {
  return (
    <MapToolProvider>
      <StatusStrip />
      <Toolbar />
      <HomeMap />
      <Footer />
    </MapToolProvider>
  );
}
