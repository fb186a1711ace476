import { contactMessageSchema, feedbackSchema } from '@lorg/contract';
import { charge, refusal, requirePublicListing } from './store.ts';

function isRepeat(saved, { id }) {
  return Boolean(id) && saved.some((earlier) => earlier.id === id);
}

export function addMessageRoutes(app, store) {
  app.post('/listings/:id/contact', (request, response) => {
    const message = contactMessageSchema.parse(request.body);
    const listing = requirePublicListing(store, request.params.id);
    if (isRepeat(store.messages, message)) return response.status(202).end();
    if (listing.status === 'reunited') {
      throw refusal(409, 'conflict', 'This pet is home, so its listing takes no more messages');
    }
    charge(store, 'messagesPerSender', message.senderEmail);
    charge(store, 'messagesPerListing', listing.id);
    store.messages.push({ ...message, listingId: listing.id });
    response.status(202).end();
  });

  app.post('/feedback', (request, response) => {
    const feedback = feedbackSchema.parse(request.body);
    if (!isRepeat(store.feedback, feedback)) {
      charge(store, 'feedbackPerDevice', feedback.deviceId);
      store.feedback.push(feedback);
    }
    response.status(202).end();
  });
}
