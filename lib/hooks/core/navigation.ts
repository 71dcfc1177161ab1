import { type Href, router } from 'expo-router';
import type { Day, Span } from '../../domain/time';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Going to a tab from a screen above the tabs would otherwise stack a second set of them. */
function showTab(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

export function showDiaryDay(day: Day): void {
  showTab({ pathname: '/', params: { day } });
}

export function showTimeline(day: Day): void {
  showTab({ pathname: '/charts', params: { day } });
}

export function showLows(span: Span): void {
  router.push({ pathname: '/search', params: { filter: 'lows', ...span } });
}

export function showSources(): void {
  router.push('/sources');
}
