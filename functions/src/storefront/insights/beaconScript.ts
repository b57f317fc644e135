/**
 * Reports the page's load, unless it is a reload or a step through the history, and each tap on a
 * link with `data-block` or `data-social`. A prerendered page reports when it is shown. The values
 * come from the element's attributes, so that every page has the same script and hash.
 */
export const beaconScript = `
{
  const{url,handle,product}=document.currentScript.dataset,
  send=event=>navigator.sendBeacon(url,JSON.stringify({handle,...event})),
  sendLoad=()=>send({
    kind:"load",
    productId:product,
    referrer:document.referrer.split("?")[0].slice(0,500),
    utmSource:(new URLSearchParams(location.search).get("utm_source")||"").slice(0,100)
  }),
  sendTap=({target,button})=>{
    const link=target.closest("[data-block],[data-social]");
    if(link&&button<2)send({kind:"tap",blockId:link.dataset.block,platform:link.dataset.social})
  },
  [entry]=performance.getEntriesByType("navigation");
  if(document.prerendering)document.addEventListener("prerenderingchange",sendLoad);
  else if(!entry||entry.type=="navigate")sendLoad();
  addEventListener("click",sendTap);
  addEventListener("auxclick",sendTap)
}`.replace(/\n\s*/g, '');

export const BEACON_PATH = '/-/beacon';
