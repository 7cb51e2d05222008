/** @import { ReactNode } from 'react' */
/** @import { Gradient } from '../components/theme' */
/** @import { Weather } from './useWeather' */
import { SourceBanner } from '../components/Banner';
import { Header, Screen, ScreenScroll } from '../components/Screen';
import { NoWeather } from './NoWeather';
import { useGoBack } from './routes';

/**
 * The frame of a screen about the selected place. It names the place, and says when its weather is old or missing.
 * @param {{ weather: Weather, title: string, sky?: Gradient, actions?: ReactNode, ahead?: string, children: ReactNode }} props
 */
export function PlaceScreen({ weather, title, sky = weather.sky, actions, ahead, children }) {
  const subtitle = [...new Set([weather.name, ahead, ...weather.notes])].filter(Boolean).join(' · ');
  return (
    <Screen sky={sky}>
      <Header title={title} subtitle={subtitle} onBack={useGoBack()}>
        {actions}
      </Header>
      <SourceBanner sources={[weather.source]} />
      {weather.view ? (
        children
      ) : (
        <ScreenScroll>
          <NoWeather weather={weather} failure="No forecast to show" onRetry={weather.refetch} />
        </ScreenScroll>
      )}
    </Screen>
  );
}
