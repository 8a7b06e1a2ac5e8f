/* global self */
// Part of the service worker. An open tab is only brought forward, since it may hold a half-filled form.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients
      .matchAll({ type: 'window' })
      .then(([tab]) => (tab ? tab.focus() : self.clients.openWindow('/notices'))),
  );
});
