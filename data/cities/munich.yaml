id: munich
name: Munich
countryCode: DE
lat: 48.1372
lon: 11.5755
timeZone: Europe/Berlin
summary: Bavaria's well-kept capital pairs royal palaces and first-rate museums with beer gardens, river banks and a view of the Alps.
signatureId: munich-marienplatz
roomPrices: { backpacker: 80, comfort: 165, luxury: 440 }
districts:
  - { name: Altstadt, lat: 48.1375, lon: 11.5760 }
  - { name: Maxvorstadt, lat: 48.1490, lon: 11.5690 }
  - { name: Schwabing, lat: 48.1620, lon: 11.5850 }
  - { name: Glockenbachviertel, lat: 48.1295, lon: 11.5710 }
  - { name: Haidhausen, lat: 48.1310, lon: 11.5970 }
  - { name: Ludwigsvorstadt, lat: 48.1360, lon: 11.5580 }
attractions:
  - id: munich-marienplatz
    name: Marienplatz
    aliases:
      - New Town Hall
      - Glockenspiel
    category: architecture
    kind: square
    lat: 48.1372
    lon: 11.5753
    address: Marienplatz
    visitMinutes: 40
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Munich's central square since 1158 is dominated by the New Town Hall, a hundred metres of
      neo-Gothic pinnacles that look far older than they are. Crowds gather beneath its tower for
      the Glockenspiel, in which life-size figures act out a ducal wedding joust and a coopers'
      dance. The Bavarian knight always wins. A golden Virgin on a column in the middle gives the
      place its name.
    highlights:
      - The Glockenspiel
      - The lift up the town hall tower
    tips:
      - The figures move at 11:00 and 12:00, and also at 17:00 from March to October.
    wikidata: Q252648
  - id: munich-residenz
    name: Munich Residence
    localName: Residenz München
    aliases:
      - Residenz
    category: history
    kind: palace
    lat: 48.1405
    lon: 11.5786
    address: Residenzstraße 1
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 10
    hours: 'Apr-Oct Mo-Su 09:00-18:00; Nov-Mar Mo-Su 10:00-17:00; Jan 01,Dec 24,Dec 25,Dec 31 off'
    stepFree: partial
    website: https://www.residenz-muenchen.de
    description: >-
      The Wittelsbachs ruled Bavaria from this palace until 1918, enlarging it around ten
      courtyards in whatever style was current. Much was rebuilt after the war and refilled with
      the original furniture. The long route passes through a Renaissance hall of classical busts,
      a shell grotto and rococo rooms dripping with gold. The Treasury and the little red and gold
      Cuvilliés Theatre have their own tickets.
    highlights:
      - The Antiquarium
      - The Ancestral Gallery
      - The jewelled St George in the Treasury
    tips:
      - Take the signed short route if time is tight.
    wikidata: Q686548
  - id: munich-english-garden
    name: English Garden
    localName: Englischer Garten
    category: nature
    kind: park
    lat: 48.1527
    lon: 11.5920
    wide: true
    address: Prinzregentenstraße
    visitMinutes: 120
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Laid out from 1789, this park follows the Isar for five kilometres and is larger than New
      York's Central Park. The southern part has the sights: a hilltop Greek temple with a skyline
      view, a Japanese teahouse, meadows where some sunbathe naked and a beer garden of 7,000 seats
      around a wooden pagoda. The Eisbach stream at the entrance is known for its river surfers.
    highlights:
      - The Chinese Tower beer garden
      - The view from the Monopteros
    tips:
      - You may bring your own food to the self-service beer garden tables.
      - Stay out of the Eisbach, whose current is dangerous.
  - id: munich-nymphenburg-palace
    name: Nymphenburg Palace
    localName: Schloss Nymphenburg
    category: architecture
    kind: palace
    lat: 48.1581
    lon: 11.5036
    address: Schloss Nymphenburg 1
    visitMinutes: 180
    popularity: 5
    paid: true
    price: 10
    hours: 'Apr-Oct Mo-Su 09:00-18:00; Nov-Mar Mo-Su 10:00-16:00; Jan 01,Dec 24,Dec 25,Dec 31 off'
    stepFree: partial
    website: https://www.schloss-nymphenburg.de
    description: >-
      A villa built to celebrate the birth of an heir grew into a summer palace more than 600
      metres wide, approached along a canal full of swans. The rooms on show are fairly few, among
      them a frescoed hall and Ludwig I's gallery of 36 beautiful women. The free park is the
      greater pleasure, with four pavilions hidden among its woods and lakes.
    highlights:
      - The mirrored hall of the Amalienburg
      - The Gallery of Beauties
      - Ludwig II's sleighs in the carriage museum
    tips:
      - The park pavilions cost extra and close from mid-October until spring.
    wikidata: Q131631
  - id: munich-viktualienmarkt
    name: Viktualienmarkt
    category: food
    kind: market
    lat: 48.1353
    lon: 11.5761
    address: Viktualienmarkt 3
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Mo-Sa 08:00-18:00'
    stepFree: full
    description: >-
      About a hundred permanent stalls stand around a blue and white maypole just behind
      Marienplatz, on the site of the city's food market since 1807. Quality and prices are both
      high. Collect a pretzel, some Obatzda cheese spread and a slice of hot Leberkäse from the row
      of butchers, then carry them to the central beer garden, where the Munich breweries take
      turns on tap.
    highlights:
      - Weisswurst, traditionally eaten before noon
      - The beer garden under the chestnuts
    tips:
      - It closes on Sundays, and some stalls shut on Saturday afternoon or Monday.
    wikidata: Q686629
  - id: munich-hofbrauhaus
    name: Hofbräuhaus and Platzl
    category: nightlife
    kind: bars
    lat: 48.1376
    lon: 11.5799
    address: Platzl 9
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: 'Mo-Su 11:00-24:00'
    evening: true
    stepFree: partial
    website: https://www.hofbraeuhaus.de
    description: >-
      The dukes of Bavaria founded their court brewery in 1589, and its beer hall now anchors a
      small square of taverns. Under the painted vaults about a thousand people share long tables
      while a brass band plays and litre mugs arrive by the armful. Most are visitors, but regulars
      still keep their own steins in padlocked racks. It is noisy, corny and worth one round.
    highlights:
      - The band in the ground-floor Schwemme
      - The courtyard beer garden
    tips:
      - Take any free seat, except at tables marked Stammtisch.
  - id: munich-frauenkirche
    name: Frauenkirche
    aliases:
      - Munich Cathedral
    category: architecture
    kind: church
    lat: 48.1386
    lon: 11.5739
    address: Frauenplatz 1
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: 'Mo-Su 08:00-20:00'
    stepFree: full
    website: https://www.muenchner-dom.de
    description: >-
      The two green-capped brick towers of the cathedral, nearly 99 metres high, are the emblem of
      Munich, and nothing in the centre is allowed to overtop them. The church went up in only
      twenty years from 1468. Its white interior, rebuilt after bombing, is tall and plain. Just
      inside the door is a black footprint, left according to legend by a cheated and furious
      Devil.
    highlights:
      - The Devil's Footprint
      - The black marble monument to Emperor Ludwig the Bavarian
    tips:
      - The south tower has a paid viewing room, reached by stairs and then a lift.
  - id: munich-st-peters-church
    name: St Peter's Church Tower
    localName: Peterskirche
    aliases:
      - Alter Peter
    category: viewpoints
    kind: tower
    lat: 48.1365
    lon: 11.5755
    address: Rindermarkt 1
    visitMinutes: 40
    popularity: 4
    paid: true
    price: 5
    hours: 'Apr-Oct Mo-Su 09:00-19:30; Nov-Mar Mo-Su 09:00-18:30'
    stepFree: none
    website: https://alterpeter.de
    description: >-
      The tower of the city's oldest parish church, known as Old Peter, has about 300 narrow steps
      and no lift. The reward is a caged balcony looking straight down on Marienplatz, with the
      town hall and the cathedral towers side by side and, on clear days, the Alps. The church
      below is free, and displays the jewel-covered skeleton of St Munditia in a glass case.
    highlights:
      - Marienplatz from above
      - The relics of St Munditia
    tips:
      - Be at the top by 11:00 to watch the Glockenspiel over the heads of the crowd.
  - id: munich-asam-church
    name: Asam Church
    localName: Asamkirche
    category: architecture
    kind: church
    lat: 48.1351
    lon: 11.5695
    address: Sendlinger Straße 32
    visitMinutes: 20
    popularity: 3
    paid: false
    hours: 'Sa-Th 09:00-18:00; Fr 13:00-18:00'
    stepFree: partial
    description: >-
      The brothers Asam, one a painter and one a sculptor, built this church next to the sculptor's
      house in the 1730s and 1740s, with no patron to restrain them. It is just eight metres wide
      and crammed with twisted columns, silver figures and stucco, rising from a dark floor to a
      bright painted heaven. In the porch a gilded skeleton prepares to snip the thread of life.
    highlights:
      - The skeleton with shears
      - The hidden window lighting the Trinity
    tips:
      - At times you can only look through the entrance grille.
  - id: munich-deutsches-museum
    name: Deutsches Museum
    category: museums
    kind: science
    lat: 48.1300
    lon: 11.5833
    address: Museumsinsel 1
    visitMinutes: 210
    popularity: 4
    paid: true
    price: 16
    hours: 'Mo-Su 09:00-17:00; Jan 01,Nov 01,Dec 24,Dec 25,Dec 31 off'
    stepFree: full
    website: https://www.deutsches-museum.de
    description: >-
      One of the world's largest museums of science and technology takes up an island in the Isar.
      Half is being rebuilt, but the finished half alone has some twenty exhibitions, covering
      aircraft, spaceflight, robots, codes, bridges and musical instruments, with a great deal to
      crank and press. Original machines stand beside working models, and a basement area is set
      aside for young children.
    highlights:
      - The aviation hall
      - Enigma machines in the cryptology gallery
      - The model railway
    tips:
      - Choose four or five subjects, and check the day's demonstrations on arrival.
    wikidata: Q131617
  - id: munich-alte-pinakothek
    name: Alte Pinakothek
    category: museums
    kind: gallery
    lat: 48.1483
    lon: 11.5700
    address: Barer Straße 27
    visitMinutes: 120
    popularity: 4
    paid: true
    price: 9
    hours: 'Tu,We 10:00-20:00; Th-Su 10:00-18:00; May 01,Dec 24,Dec 25,Dec 31 off'
    stepFree: full
    website: https://www.pinakothek.de
    description: >-
      The Bavarian royal collection of old masters hangs in a long gallery of 1836, its bomb damage
      patched in bare brick. Dürer stares out of his Christ-like self-portrait, Altdorfer packs
      whole armies into one panel, and the central hall was sized to fit a Rubens six metres tall.
      While the Neue Pinakothek opposite is closed, a selection of its nineteenth-century pictures
      is shown here too.
    highlights:
      - Dürer's Self-Portrait of 1500
      - Altdorfer's Battle of Alexander
      - Leonardo's Madonna of the Carnation
    tips:
      - Entry is much cheaper, and busier, on Sundays.
    wikidata: Q154568
  - id: munich-lenbachhaus
    name: Lenbachhaus
    category: museums
    kind: gallery
    lat: 48.1469
    lon: 11.5636
    address: Luisenstraße 33
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 10
    hours: 'Tu,We,Fr-Su 10:00-18:00; Th 10:00-20:00'
    stepFree: full
    website: https://www.lenbachhaus.de
    description: >-
      Gabriele Münter hid a cellar full of paintings by Kandinsky and their friends through the
      Nazi years, then gave them to the city on her eightieth birthday. As a result this ochre
      villa, with its brass-clad extension, has the world's best collection of the Blue Rider
      group. You can watch Kandinsky's Bavarian landscapes dissolve into abstraction from one wall
      to the next.
    highlights:
      - Franz Marc's Blue Horse I
      - Kandinsky's views of Murnau
      - The Italianate garden
    tips:
      - Königsplatz U-Bahn station is just across the road.
    wikidata: Q262234
  - id: munich-bmw-museum
    name: BMW Museum and BMW Welt
    category: museums
    kind: museum
    lat: 48.1768
    lon: 11.5586
    address: Am Olympiapark 2
    visitMinutes: 120
    popularity: 3
    paid: true
    price: 17
    hours: 'Tu-Su 10:00-18:00; Jan 01,Dec 24-26,Dec 31 off'
    stepFree: full
    website: https://www.bmw-welt.com
    description: >-
      A silver bowl at the foot of the company's four-cylinder tower holds a century of aero
      engines, motorcycles and cars, linked by glowing ramps. It is slick enough to hold people who
      do not care about driving. A footbridge leads to BMW Welt, a swirling glass showroom that is
      free to enter, where you can sit in current models and watch buyers collect theirs.
    highlights:
      - The Isetta bubble car
      - The 507 roadster
    tips:
      - BMW Welt opens on Mondays too; factory tours must be booked well ahead.
  - id: munich-olympic-park
    name: Olympic Park
    localName: Olympiapark
    category: nature
    kind: stadium
    lat: 48.1731
    lon: 11.5500
    wide: true
    address: Spiridon-Louis-Ring 21
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    website: https://www.olympiapark.de
    description: >-
      The grounds of the 1972 Games still look futuristic, their arenas sheltering under
      transparent roofs slung from masts like cobwebs. The green hills around the lake are made of
      wartime rubble, and the highest gives a free view over the city to the Alps. On the northern
      side a memorial tells the stories of the eleven Israelis and the policeman killed in the
      attack on the Games.
    highlights:
      - The tent roofs from the Olympic Hill
      - The memorial to the 1972 attack
    tips:
      - The tower and stadium have been under renovation; check before counting on either.
  - id: munich-dachau-memorial
    name: Dachau Concentration Camp Memorial
    localName: KZ-Gedenkstätte Dachau
    category: history
    kind: monument
    lat: 48.2683
    lon: 11.4683
    address: Alte Römerstraße 75, Dachau
    visitMinutes: 210
    popularity: 4
    paid: false
    hours: 'Mo-Su 09:00-17:00; Dec 24 off'
    stepFree: partial
    website: https://www.kz-gedenkstaette-dachau.de
    description: >-
      The Nazis opened Dachau in March 1933 and made it the model for their other camps. More than
      200,000 people were imprisoned here and about 41,500 died. You enter by the prisoners' gate,
      cross the roll-call square to a thorough exhibition, then walk the poplar-lined camp road
      between barrack foundations to the crematorium. Allow half a day, and plan something quiet
      afterwards.
    highlights:
      - The exhibition in the former maintenance building
      - The International Monument
    tips:
      - Take the S2 to Dachau, then bus 726.
      - The exhibition is not meant for young children.
  - id: munich-wiener-platz-market
    name: Wiener Platz Market
    localName: Markt am Wiener Platz
    category: food
    kind: market
    lat: 48.1342
    lon: 11.5960
    address: Wiener Platz, Haidhausen
    visitMinutes: 45
    popularity: 2
    paid: false
    hours: 'Tu-Fr 09:00-18:00; Sa 09:00-14:00'
    stepFree: full
    description: >-
      The smallest of Munich's permanent markets is a handful of green huts around a maypole, on a
      village-like square across the Isar. Neighbours stop for fish soup, coffee or a glass of wine
      at standing tables. Behind it lie a few low labourers' cottages that escaped redevelopment,
      and the big chestnut-shaded beer garden of the Hofbräukeller, much more local than its
      namesake in town.
  - id: munich-gartnerplatz
    name: Gärtnerplatz and Glockenbachviertel
    category: nightlife
    kind: bars
    lat: 48.1317
    lon: 11.5761
    wide: true
    address: Gärtnerplatz
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: 'Mo-Su 18:00-01:00'
    evening: true
    stepFree: partial
    description: >-
      When Munich wants something other than a beer hall it comes to the streets around this
      circular, flower-planted square. The quarter has long been the centre of the city's gay life,
      and Freddie Mercury was a regular in the 1980s. Small cocktail and wine bars line
      Klenzestraße, Müllerstraße and Hans-Sachs-Straße. In summer people simply sit on the theatre
      steps or the nearby river bank.
    highlights:
      - The square on a warm evening
      - The bars of Hans-Sachs-Straße
    tips:
      - Fraunhoferstraße is the nearest U-Bahn station.
