import { FUNCTIONS_REGION } from '@/domain/actions';

export const PROJECT_ID = 'demo-madang';
export const LOOPBACK_HOST = '127.0.0.1';

export const ports = { auth: 9099, firestore: 8080, functions: 5001, metro: 8081, fakes: 8787 };

export const METRO_URL = `http://${LOOPBACK_HOST}:${ports.metro}`;

export function getFunctionUrl(host: string, functionName: string): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

export function getStorefrontUrl(host: string): string {
  return getFunctionUrl(host, 'serveStorefront');
}

export function getFakesUrl(host: string): string {
  return `http://${host}:${ports.fakes}`;
}
