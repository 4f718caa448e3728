import { Footer } from '@/components/map/Footer/Footer';
import { StatusStrip } from '@/components/map/Header/StatusStrip';
import { Toolbar } from '@/components/map/Header/Toolbar';
import { HomeMap } from '@/components/map/HomeMap';
import { MapAimProvider } from '@/contexts/MapAimContext';
import { MapToolProvider } from '@/contexts/MapToolContext';

export function MapScreen() {
  return (
    <MapToolProvider>
      <MapAimProvider>
        <StatusStrip />
        <Toolbar />
        <HomeMap />
        <Footer />
      </MapAimProvider>
    </MapToolProvider>
  );
}
