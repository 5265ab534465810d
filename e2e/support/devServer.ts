// The control routes of the development server.
import axios from 'axios';

import { API_URL } from './environment';

const client = axios.create({ baseURL: `${API_URL}/dev` });

interface PaymentGatewayCalls {
  charges: { paymentId: string; amount: number; currency: string }[];
  refunds: { providerRef: string }[];
}

export async function getSignInCode(email: string, apiUrl = API_URL): Promise<string> {
  const { data } = await client.get<{ code: string }>(`${apiUrl}/dev/sign-in-code`, {
    params: { email },
  });
  return data.code;
}

/** Freezes the clock at an RFC 3339 instant, or resumes real time. The app follows this clock. */
export async function setServerTime(now: string | null): Promise<void> {
  await client.put('/clock', { now });
}

export async function runJobs(): Promise<void> {
  await client.post('/jobs/run');
}

export async function configurePaymentGateway(refusedAmount: number | null, delayMs = 0) {
  await client.put('/payment-gateway', { refusedAmount, delayMs });
}

export async function getPaymentGatewayCalls(): Promise<PaymentGatewayCalls> {
  const { data } = await client.get<PaymentGatewayCalls>('/payment-gateway/calls');
  return data;
}
