id: rhodes
name: Rhodes
countryCode: GR
lat: 36.4440
lon: 28.2255
timeZone: Europe/Athens
summary: A walled crusader town at the tip of one of the sunniest Greek islands, with beaches in walking distance and coves down the coast.
signatureId: rhodes-palace-of-the-grand-master
roomPrices: { backpacker: 45, comfort: 105, luxury: 300 }
districts:
  - { name: Old Town, lat: 36.4430, lon: 28.2270 }
  - { name: Mandraki, lat: 36.4495, lon: 28.2240 }
  - { name: Niochori, lat: 36.4520, lon: 28.2200 }
  - { name: Marasia, lat: 36.4370, lon: 28.2260 }
  - { name: Ixia, lat: 36.4220, lon: 28.1920 }
  - { name: Faliraki, lat: 36.3400, lon: 28.2020 }
attractions:
  - id: rhodes-palace-of-the-grand-master
    name: Palace of the Grand Master
    localName: Παλάτι του Μεγάλου Μαγίστρου
    category: history
    kind: castle
    lat: 36.4457
    lon: 28.2241
    address: Plateia Kleovoulou
    visitMinutes: 90
    popularity: 5
    paid: true
    price: 20
    hours: 'Apr-Oct Mo-Su 08:00-19:00; Nov-Mar Mo,We-Su 08:30-15:30; Jan 01,Mar 25,May 01,Dec 25,Dec 26 off'
    stepFree: partial
    website: https://hhticket.gr
    description: >-
      The Knights of St John ruled Rhodes from this citadel until the Ottomans took the island in
      1522. A gunpowder explosion wrecked it in 1856, and what you see is largely an Italian
      rebuilding of the 1930s, intended for the king and Mussolini. The twin-towered gate and
      courtyard are imposing, and the echoing upper halls are floored with ancient mosaics taken
      from Kos.
    highlights:
      - The Medusa mosaic
      - The arcaded courtyard
    tips:
      - Come at opening or late afternoon, outside cruise-ship hours
  - id: rhodes-street-of-the-knights
    name: Street of the Knights
    localName: Οδός Ιπποτών
    category: history
    kind: street
    lat: 36.4452
    lon: 28.2260
    wide: true
    address: Ippoton
    visitMinutes: 25
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      This straight, pebbled street climbs for two hundred metres from the knights' hospital to
      their palace, without a shop or café sign along it. On both sides stand the inns where the
      knights met according to their language, each marked with carved coats of arms. Several are
      now offices or consulates, so you mostly see them from outside, with glimpses into
      courtyards.
    highlights:
      - The Inn of France and its crocodile gargoyles
      - The coats of arms over the doors
    tips:
      - Return after dark, when it is lamplit and empty
  - id: rhodes-old-town
    name: Rhodes Old Town
    localName: Μεσαιωνική Πόλη
    category: neighbourhoods
    kind: gate
    lat: 36.4435
    lon: 28.2270
    wide: true
    address: Around Sokratous and Plateia Ippokratous
    visitMinutes: 90
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Several thousand people still live inside the four kilometres of walls that the knights
      built. Sokratous Street, the old bazaar, runs uphill from the fountain in Hippocrates Square
      to the pink Mosque of Suleiman and is thick with souvenirs. South of it the crowds vanish,
      and you can get properly lost among arched alleys, Byzantine chapels and yards paved with
      black and white pebbles.
    highlights:
      - The Marine Gate
      - The lanes around Agiou Fanouriou
    tips:
      - The pebbled streets are hard on thin soles and wheeled cases
  - id: rhodes-archaeological-museum
    name: Archaeological Museum of Rhodes
    localName: Αρχαιολογικό Μουσείο Ρόδου
    category: museums
    kind: museum
    lat: 36.4448
    lon: 28.2272
    address: Plateia Mouseiou
    visitMinutes: 80
    popularity: 4
    paid: true
    price: 10
    hours: 'Apr-Oct Mo-Su 08:00-19:00; Nov-Mar Mo,We-Su 08:30-15:30; Jan 01,Mar 25,May 01,Dec 25,Dec 26 off'
    stepFree: partial
    website: https://hhticket.gr
    description: >-
      The building is the knights' fifteenth-century hospital, and feels far more genuine than
      their palace. A two-storey cloister leads to the long ward where the sick were nursed, now
      lined with tombstones. Smaller rooms hold vases and sculpture from the island's three ancient
      cities, and beyond them is a series of shady gardens with mosaics and fishponds that many
      visitors miss.
    highlights:
      - The small crouching Aphrodite of Rhodes
      - The head of Helios
    tips:
      - Allow extra time for the gardens on the upper level
  - id: rhodes-medieval-moat
    name: Medieval Moat
    localName: Μεσαιωνική Τάφρος
    category: nature
    kind: park
    lat: 36.4450
    lon: 28.2222
    wide: true
    address: Entrance near Plateia Rimini
    visitMinutes: 50
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The moat around the Old Town never held water, and is now a quiet strip of grass and palms
      with a path running for over two kilometres. From the bottom you see the defences as an
      attacker did, with bastions and double walls rising on both sides. Stone cannonballs from the
      Ottoman sieges lie about in heaps, and occasional tunnels lead up into the town.
    highlights:
      - The bridge of the d'Amboise Gate from below
      - The piles of stone shot
    tips:
      - Go by daylight and take water, as exits are far apart
  - id: rhodes-clock-tower
    name: Roloi Clock Tower
    localName: Πύργος του Ρολογιού
    category: viewpoints
    kind: tower
    lat: 36.4444
    lon: 28.2241
    address: Orfeos 1
    visitMinutes: 25
    popularity: 3
    paid: true
    price: 5
    hours: 'Apr-Oct Mo-Su 09:00-21:00'
    stepFree: none
    description: >-
      An Ottoman governor put up this clock tower in the 1850s on a Byzantine base, near the
      highest point of the Old Town. Steep wooden stairs lead to a small room with windows on every
      side, from which you can pick out minarets, the palace battlements, the ships in port and the
      Turkish coast. It is privately run, with a terrace café at its foot.
    highlights:
      - The domes of the Suleiman Mosque
      - The view to Turkey
    tips:
      - The ticket usually includes a drink
  - id: rhodes-mandraki-harbour
    name: Mandraki Harbour
    localName: Μανδράκι
    category: architecture
    kind: harbour
    lat: 36.4505
    lon: 28.2262
    wide: true
    address: Plateia Eleftherias
    visitMinutes: 50
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      A bronze stag and doe on columns mark the entrance to the ancient war harbour, where legend,
      almost certainly wrongly, has the Colossus standing astride. Three medieval windmills line
      the breakwater on the way to the fort of St Nicholas. The landward side is a parade of
      Italian buildings from the 1920s, including a governor's palace that imitates the Doge's in
      Venice.
    highlights:
      - The deer columns
      - The windmills and the fort
    tips:
      - Day boats to Symi and Lindos leave at about 09:00; compare prices the evening before
  - id: rhodes-acropolis-of-rhodes
    name: Acropolis of Rhodes
    localName: Ακρόπολη της Ρόδου
    category: history
    kind: ruins
    lat: 36.4402
    lon: 28.2108
    wide: true
    address: Monte Smith
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Mo-Su 08:00-20:00'
    stepFree: partial
    description: >-
      The upper town of ancient Rhodes spreads over a hill known as Monte Smith, after a British
      admiral who watched for Napoleon's fleet from it. Among olive trees are a restored stadium, a
      little marble odeon and a few re-erected columns of a temple of Apollo. The remains are
      modest, but the ridge just behind has the best sunset in town.
    highlights:
      - The ancient stadium
      - Sunset over the sea from the ridge
    tips:
      - It is a 25-minute uphill walk from the Old Town; check whether a ticket is now needed
  - id: rhodes-kahal-shalom-synagogue
    name: Kahal Shalom Synagogue
    localName: Συναγωγή Καχάλ Σαλόμ
    category: history
    kind: synagogue
    lat: 36.4422
    lon: 28.2305
    address: Dosiadou and Simiou
    visitMinutes: 40
    popularity: 2
    paid: true
    price: 6
    hours: 'Apr-Oct Mo-Fr,Su 10:00-15:00'
    description: >-
      Built in 1577, the oldest synagogue in Greece served a Ladino-speaking community that filled
      the eastern end of the Old Town. It has a pebble mosaic floor and chandeliers hanging between
      stone arches. The former women's rooms are a museum of photographs, clothes and letters,
      ending with July 1944, when some 1,700 Jews from Rhodes were deported to Auschwitz and about
      150 survived.
  - id: rhodes-elli-beach
    name: Elli Beach
    localName: Παραλία Έλλη
    category: beaches
    kind: beach
    lat: 36.4550
    lon: 28.2235
    wide: true
    address: North of Mandraki Harbour
    visitMinutes: 150
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The town beach runs from the yacht club to the northern tip of the island, ten minutes on
      foot from the walls. It is coarse sand and shingle under ranks of umbrellas, with deep, very
      clear water and the mountains of Turkey opposite. A concrete diving tower stands offshore,
      and generations of local teenagers have swum out to jump from it.
    highlights:
      - The diving platform
      - The point where the calm and windy coasts meet
    tips:
      - Stay on the east side of the point; the west has waves and currents
  - id: rhodes-anthony-quinn-bay
    name: Anthony Quinn Bay
    localName: Κόλπος Άντονι Κουίν
    category: beaches
    kind: beach
    lat: 36.3210
    lon: 28.2085
    wide: true
    address: Ladiko, near Faliraki
    visitMinutes: 150
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      The actor fell for this cove while filming The Guns of Navarone and tried to buy it. Pines
      and jagged rocks enclose a narrow inlet of emerald water, with a stony bottom that makes for
      some of the best snorkelling on the island. The beach is a thin strip of pebbles, reached by
      steps, and is full by ten in July and August.
    highlights:
      - Snorkelling along the rocks
      - The view from the café above
    tips:
      - Wear water shoes; neighbouring Ladiko cove is easier with children
  - id: rhodes-tsambika-beach
    name: Tsambika Beach
    localName: Παραλία Τσαμπίκας
    category: beaches
    kind: beach
    lat: 36.2290
    lon: 28.1480
    wide: true
    address: Near Archangelos
    visitMinutes: 210
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Many think this the finest beach on Rhodes: a wide bay of soft golden sand with no hotels
      behind it, only canteens and bare cliffs. The sea stays shallow a long way out. On the peak
      at the northern end is a tiny monastery, reached by about three hundred steps, where women
      traditionally climb to pray for a child. It is forty minutes' drive from town.
    highlights:
      - The dune and quieter sand at the southern end
      - The view from the monastery
    tips:
      - Buses run only in summer, and the sand gets too hot for bare feet
  - id: rhodes-faliraki-beach
    name: Faliraki Beach
    localName: Παραλία Φαληρακίου
    category: beaches
    kind: beach
    lat: 36.3430
    lon: 28.2070
    wide: true
    address: Faliraki
    visitMinutes: 180
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The island's biggest resort has around four kilometres of flat sand, gently shelving water
      and every kind of towed inflatable. Once notorious for drunken nights, it is now mostly a
      family place, with large hotels and a water park at the northern end. Come for convenience
      rather than scenery: there are lifeguards, showers and food all along it, and frequent buses
      from town.
    highlights:
      - Shallow water for children
      - The small fishing harbour at the south end
    tips:
      - Almost everything shuts from November to April
  - id: rhodes-kallithea-springs
    name: Kallithea Springs
    localName: Πηγές Καλλιθέας
    category: architecture
    kind: baths
    lat: 36.3770
    lon: 28.2380
    address: Leoforos Kallitheas
    visitMinutes: 120
    popularity: 4
    paid: true
    price: 5
    hours: 'May-Oct Mo-Su 08:00-20:00; Nov-Apr Mo-Su 08:00-16:00'
    stepFree: partial
    website: https://kallitheasprings.gr
    description: >-
      The Italians opened this seaside spa in 1929, in a style somewhere between Art Deco and the
      Arabian Nights. The mineral springs no longer flow, but the white rotundas, pergolas and
      pebble mosaic floors have been restored. Steps lead down to a sheltered rocky inlet with a
      café and sunbeds, so you can combine half an hour of architecture with a swim among the fish.
    highlights:
      - The great rotunda
      - Swimming in the inlet
    tips:
      - Faliraki buses stop at the entrance; bring a mask
  - id: rhodes-valley-of-the-butterflies
    name: Valley of the Butterflies
    localName: Κοιλάδα των Πεταλούδων
    category: nature
    kind: waterfall
    lat: 36.3370
    lon: 28.0620
    wide: true
    address: Petaloudes, near Theologos
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 6
    hours: 'Apr-Oct Mo-Su 09:00-17:00'
    stepFree: none
    description: >-
      From about mid-June to September, great numbers of Jersey tiger moths gather in this damp
      ravine, drawn by the scent of its sweetgum trees. At rest they look like bark, showing red
      only when they fly. A path with wooden bridges climbs for a kilometre beside pools and small
      waterfalls. Outside those months it is simply a cool, pretty walk with no moths.
    highlights:
      - Tree trunks covered in moths
      - The monastery of Kalopetra at the top
    tips:
      - Do not clap or whistle; flying uses up energy that the moths cannot replace
  - id: rhodes-new-market
    name: New Market
    localName: Νέα Αγορά
    category: food
    kind: market
    lat: 36.4478
    lon: 28.2255
    address: Mandraki waterfront
    visitMinutes: 45
    popularity: 2
    paid: false
    hours: 'Mo-Su 08:00-22:00'
    stepFree: partial
    description: >-
      The Italians built this white, many-sided market opposite Mandraki Harbour, with arcades
      outside and a domed fish pavilion in the courtyard. The produce sellers have mostly gone and
      the place is rather worn, but its grill houses turn out cheap gyros and souvlaki, and the
      cafés on the front sell syrupy pastries. It is handy for a meal before a bus or boat.
  - id: rhodes-sofokleous-street
    name: Sofokleous Street tavernas
    localName: Οδός Σοφοκλέους
    category: food
    kind: restaurants
    lat: 36.4422
    lon: 28.2275
    wide: true
    address: Sofokleous and Omirou, Old Town
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '18:00-23:30'
    evening: true
    stepFree: partial
    description: >-
      The restaurants on the Old Town's main squares employ touts and serve beer in glass boots;
      the better ones are a few minutes south, in the lanes around Sofokleous Street. Tables stand
      in courtyards and under big trees by an old mosque. Look for island dishes such as
      pitaroudia, which are chickpea fritters, along with grilled octopus and tiny Symi shrimps
      eaten whole.
    highlights:
      - Pitaroudia with mint and onion
      - White wine from the Athiri grape
    tips:
      - Ask the price of fish by the kilo before ordering; many places close in winter
  - id: rhodes-miltiadou-street
    name: Miltiadou Street bars
    localName: Οδός Μιλτιάδου
    category: nightlife
    kind: bars
    lat: 36.4440
    lon: 28.2277
    wide: true
    address: Miltiadou, Old Town
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: '19:00-03:00'
    evening: true
    stepFree: partial
    description: >-
      A couple of alleys just north of Sokratous Street look shuttered by day and turn into the
      centre of local nightlife after dark. Small bars and clubs occupy medieval stone storerooms,
      with stools set out on the cobbles and the music of each running into the next. The crowd is
      largely Greek, unlike that of Orfanidou, the holidaymakers' bar street in the new town.
    highlights:
      - Drinks under medieval vaults
      - The cafés of nearby Arionos Square
    tips:
      - It is quiet until 23:00, and light sleepers should stay elsewhere
