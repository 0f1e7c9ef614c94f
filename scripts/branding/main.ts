import {buildAndroidImages} from './android';
import {buildIosImages} from './ios';
import {buildLogos} from './logo';

async function buildBranding() {
  await buildLogos();
  await buildAndroidImages();
  await buildIosImages();
}

buildBranding();
