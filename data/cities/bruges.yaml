id: bruges
name: Bruges
countryCode: BE
lat: 51.2087
lon: 3.2244
timeZone: Europe/Brussels
summary: A medieval trading city of canals, brick gables and early Flemish paintings has come down to us almost whole.
signatureId: bruges-belfry
roomPrices: { backpacker: 80, comfort: 155, luxury: 380 }
districts:
  - { name: Markt, lat: 51.2087, lon: 3.2244 }
  - { name: Sint-Anna, lat: 51.2120, lon: 3.2350 }
  - { name: Minnewater, lat: 51.2000, lon: 3.2250 }
  - { name: "'t Zand", lat: 51.2050, lon: 3.2180 }
  - { name: Sint-Gillis, lat: 51.2160, lon: 3.2270 }
attractions:
  - id: bruges-markt
    name: Markt
    aliases: [Grote Markt, Market Square]
    category: architecture
    kind: square
    lat: 51.2087
    lon: 3.2244
    address: Markt
    visitMinutes: 25
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Markets have been held on this square for about a thousand years, and Wednesday morning still
      brings stalls of cheese, flowers and roast chicken. The belfry takes up the south side,
      facing a row of coloured step-gabled houses that are now restaurants. The statue honours Jan
      Breydel and Pieter de Coninck, leaders of the rising against the French in 1302. Horse-drawn
      carriages wait for fares beside it.
    highlights:
      - The gabled north side
      - The neo-Gothic Provincial Court
    tips:
      - The terraces charge for the view; return in the evening, when the day trippers have gone.
  - id: bruges-belfry
    name: Belfry of Bruges
    localName: Belfort
    category: viewpoints
    kind: tower
    lat: 51.2082
    lon: 3.2249
    address: Markt 7
    visitMinutes: 60
    popularity: 5
    paid: true
    price: 16
    hours: 'Apr-Oct Mo-Su 09:00-20:00; Nov-Mar Mo-Su 10:00-18:00; Jan 01,Dec 25 off'
    stepFree: none
    website: https://www.museabrugge.be
    description: >-
      The 83-metre tower over the cloth hall was the city's strongroom, clock and fire lookout, and
      it leans slightly to one side. The 366 steps grow narrower as they rise, passing the chamber
      where the charters were locked up and the great brass drum that plays the 47 bells. From the
      top you look through wire mesh over red roofs to the cranes of Zeebrugge.
    highlights:
      - The view over the roofs
      - The carillon drum
    tips:
      - Numbers are limited, so book a slot.
      - The bells are very loud at the top on the quarter hour.
    wikidata: Q2441211
  - id: bruges-canal-boat-tour
    name: Canal Boat Tour
    category: viewpoints
    kind: boat
    lat: 51.2074
    lon: 3.2281
    address: Huidenvettersplein
    visitMinutes: 35
    popularity: 5
    paid: true
    price: 15
    hours: 'Mar-Oct Mo-Su 10:00-18:00; Nov 01-15 10:00-17:00'
    stepFree: none
    website: https://www.visitbruges.be
    description: >-
      Open boats leave from five jetties in the centre, all following the same half-hour route at
      the same price. They go from the Beguinage to Jan van Eyckplein, past back gardens, hospital
      walls and overhanging timber fronts that cannot be seen from any street, and under bridges
      low enough to make you duck. The skipper comments in several languages. Seating is tight, but
      it is worth doing.
    highlights:
      - The Groenerei
      - Passing under the Bonifacius Bridge
    tips:
      - Queue at any jetty; boats generally run from March to mid-November.
  - id: bruges-rozenhoedkaai
    name: Rozenhoedkaai
    aliases: [Quay of the Rosary]
    category: viewpoints
    kind: harbour
    lat: 51.2072
    lon: 3.2279
    address: Rozenhoedkaai
    visitMinutes: 15
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The picture on most Bruges postcards is taken from this short quay, where rosaries were once
      sold. The canal turns a corner beneath brick and timber houses that rise straight from the
      water, with the belfry standing behind them. It takes only a few minutes, so carry on through
      the little tanners' square and past the colonnaded fish market to the Groenerei, a quieter
      stretch with old stone bridges.
    highlights:
      - The belfry reflected in the canal
      - The walk on to the Groenerei
    tips:
      - The water is stillest before the boats start at 10:00 and after dark.
  - id: bruges-burg
    name: Burg Square and City Hall
    localName: Burg
    category: history
    kind: square
    lat: 51.2086
    lon: 3.2268
    address: Burg
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    website: https://www.museabrugge.be
    description: >-
      The counts of Flanders built their fortress here in the ninth century, and the city has been
      governed from the spot ever since. Its buildings make a quick lesson in styles: the Gothic
      city hall begun in 1376, the gilded Renaissance registry beside it and a Baroque provost's
      house opposite. Upstairs in the city hall, a ticket admits you to a chamber with a hanging
      wooden vault and historical murals.
    highlights:
      - The Gothic Hall
      - The arch over Blind Donkey Street
    tips:
      - The square is free; the city hall charges and closes at 17:00.
    wikidata: Q1108945
  - id: bruges-holy-blood-basilica
    name: Basilica of the Holy Blood
    localName: Heilig-Bloedbasiliek
    category: history
    kind: church
    lat: 51.2082
    lon: 3.2266
    address: Burg 13
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: 'Mo-Su 10:00-17:15'
    stepFree: partial
    website: https://www.holyblood.com
    description: >-
      Two chapels are stacked in a corner of the Burg. The lower is bare twelfth-century Romanesque
      stone, dark and often empty. The upper was repainted in the nineteenth century in every
      colour, and keeps a rock crystal phial believed to hold the blood of Christ, brought from the
      East at the time of the Crusades. On Ascension Day it is carried through the streets in a
      great costumed procession.
    highlights:
      - The Romanesque chapel of St Basil
      - The globe-shaped pulpit
    tips:
      - The relic is usually shown from 14:00; the treasury has a small charge.
  - id: bruges-church-of-our-lady
    name: Church of Our Lady
    localName: Onze-Lieve-Vrouwekerk
    category: architecture
    kind: church
    lat: 51.2046
    lon: 3.2245
    address: Mariastraat
    visitMinutes: 45
    popularity: 4
    paid: true
    price: 10
    hours: 'Mo-Sa 09:30-17:00; Su 13:30-17:00; Jan 01,Dec 25 off'
    stepFree: full
    website: https://www.museabrugge.be
    description: >-
      The brick spire reaches 115 metres, but people come for a marble figure little more than a
      metre high. Michelangelo's Madonna and Child was bought by a Bruges cloth merchant and
      shipped here in the sculptor's lifetime; it was later looted by both French revolutionaries
      and the Nazis. In the choir lie the gilded effigies of Charles the Bold and his daughter Mary
      of Burgundy, killed by a riding accident at 25.
    highlights:
      - Michelangelo's Madonna and Child
      - The Burgundian tombs
      - The Bonifacius Bridge behind the church
    tips:
      - Part of the nave is free, but the Madonna and tombs need a ticket.
    wikidata: Q917183
  - id: bruges-groeninge-museum
    name: Groeninge Museum
    localName: Groeningemuseum
    category: museums
    kind: gallery
    lat: 51.2053
    lon: 3.2267
    address: Dijver 12
    visitMinutes: 80
    popularity: 4
    paid: true
    price: 15
    hours: 'Mo,Tu,Th-Su 09:30-17:00; Jan 01,Dec 25 off'
    stepFree: full
    website: https://www.museabrugge.be
    description: >-
      Oil painting reached an early perfection in fifteenth-century Bruges, and this small,
      single-storey gallery has the proof. Jan van Eyck's Madonna with Canon van der Paele records
      every thread of the carpet and every vein on the old man's temple. Memling, Hugo van der Goes
      and Gerard David follow, the last with a horribly exact flaying of a corrupt judge. Later
      rooms continue to the Flemish Expressionists.
    highlights:
      - Van Eyck's Madonna with Canon van der Paele
      - David's The Judgement of Cambyses
      - The Last Judgement triptych by Bosch
    tips:
      - It closes on Wednesday, not Monday.
    wikidata: Q1948674
  - id: bruges-st-johns-hospital
    name: St John's Hospital
    localName: Sint-Janshospitaal
    aliases: [Memling Museum]
    category: museums
    kind: museum
    lat: 51.2040
    lon: 3.2238
    address: Mariastraat 38
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 15
    hours: 'Tu-Su 09:30-17:00; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://www.museabrugge.be
    description: >-
      Nuns and brothers began nursing pilgrims and the poor here in the twelfth century, and the
      site remained a hospital until the 1970s. The great timber-roofed wards now tell that story
      through instruments, portraits and some contemporary art. The main draw is a group of works
      by Hans Memling, several painted for this very building, including a gilded reliquary that
      tells the legend of St Ursula in six tiny scenes.
    highlights:
      - The Shrine of St Ursula
      - The St John Altarpiece
      - The old pharmacy
    tips:
      - Check the closing day, which differs among the city's museums.
    wikidata: Q2432540
  - id: bruges-beguinage
    name: Beguinage
    localName: Begijnhof
    aliases: [Le Béguinage]
    category: history
    kind: garden
    lat: 51.2012
    lon: 3.2226
    address: Wijngaardplein
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: 'Mo-Su 06:30-18:30'
    stepFree: partial
    description: >-
      Over a bridge and through a gate, whitewashed houses surround a green of tall, leaning trees.
      The community was founded in 1245 for Beguines, single women who lived devoutly and supported
      themselves without becoming nuns. Benedictine sisters took their place in 1927, and the
      houses are still let only to women. Signs ask for silence, and it is mostly kept. In March
      the whole lawn is covered in daffodils.
    highlights:
      - The daffodils in early spring
      - The church of St Elizabeth
    tips:
      - Come early or late to miss the tour groups.
  - id: bruges-minnewater
    name: Minnewater
    aliases: [Lake of Love]
    category: nature
    kind: park
    lat: 51.1993
    lon: 3.2243
    wide: true
    address: Minnewater
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      This rectangular lake at the southern edge of the old town once regulated the water in the
      canals and served as a dock for barges from Ghent. Willows, a brick lock house and a
      gunpowder tower from about 1400 now make it the most romantic corner of Bruges. The city's
      swans gather on the grass at the northern end, and the bridge at the other looks back towards
      the spires.
    highlights:
      - The view from the bridge by the Powder Tower
      - The swans on Wijngaardplein
    tips:
      - It lies between the station and the centre, so walk in this way.
  - id: bruges-de-halve-maan
    name: De Halve Maan Brewery
    localName: Brouwerij De Halve Maan
    category: food
    kind: building
    lat: 51.2025
    lon: 3.2242
    address: Walplein 26
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 16
    hours: 'Mo-Su 11:00-17:00; Jan 01,Dec 25 off'
    stepFree: none
    website: https://www.halvemaan.be
    description: >-
      The same family has brewed on Walplein since 1856, and in 2016 laid a three-kilometre
      pipeline under the city to carry its beer to the bottling plant. Guided tours climb steep,
      ladder-like stairs through the working brewhouse and the old malting floors to the roof,
      which has a fine view. They finish in the bar with a glass of unfiltered Brugse Zot, included
      in the price.
    highlights:
      - The view from the roof
      - Brugse Zot and the stronger Straffe Hendrik
    tips:
      - Book an English-language tour online; there are over 200 steps.
  - id: bruges-choco-story
    name: Choco-Story
    aliases: [Chocolate Museum]
    category: food
    kind: museum
    lat: 51.2107
    lon: 3.2263
    address: Wijnzakstraat 2
    visitMinutes: 70
    popularity: 3
    paid: true
    price: 15
    hours: 'Mo-Su 10:00-18:00; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://choco-story-brugge.be
    description: >-
      A fifteenth-century wine tavern houses this private museum, which follows cocoa from the
      bitter ritual drink of the Maya and Aztecs to the Belgian praline. There are old moulds,
      porcelain chocolate pots and plenty of panels, with a trail to keep children moving. The best
      part comes last, when a chocolatier shows how filled chocolates are made and there are
      samples to try. It is a useful wet-weather hour.
    highlights:
      - The praline demonstration
      - The tasting
    tips:
      - It usually shuts for some days in January.
  - id: bruges-windmills
    name: Windmills of the Kruisvest
    localName: Sint-Janshuismolen
    category: nature
    kind: hill
    lat: 51.2140
    lon: 3.2395
    wide: true
    address: Kruisvest
    visitMinutes: 45
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Four wooden windmills stand on grassy mounds along the eastern ramparts, where there were
      once more than twenty round the town. The Sint-Janshuis mill, built in 1770, is the only one
      on its original site and opens for a fee on some summer days. The walk out through the
      Sint-Anna quarter, by way of the Jerusalem Chapel and streets of low cottages, shows a Bruges
      with hardly any visitors.
  - id: bruges-t-zand
    name: "'t Zand"
    category: nightlife
    kind: bars
    lat: 51.2052
    lon: 3.2180
    wide: true
    address: "'t Zand"
    visitMinutes: 90
    popularity: 2
    paid: false
    hours: 'Mo-Su 17:00-01:00'
    evening: true
    stepFree: full
    description: >-
      The city's largest square was the site of its first railway station, and is now overlooked by
      the terracotta-tiled Concertgebouw, opened in 2002. A long row of cafés and brasseries runs
      down one side, used by local people more than those on the Markt. Bruges goes to bed early,
      but here you can count on a late Belgian beer after a concert, ten minutes' walk from the
      station.
  - id: bruges-kemelstraat
    name: Kemelstraat and Simon Stevinplein
    category: nightlife
    kind: bars
    lat: 51.2067
    lon: 3.2222
    wide: true
    address: Kemelstraat
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Mo-Su 17:00-24:00'
    evening: true
    stepFree: partial
    description: >-
      A short lane off the main shopping street is where beer lovers end up in Bruges. Its
      best-known pub, 't Brugs Beertje, has been pouring some three hundred Belgian brews in two
      brown rooms since 1983, each in its proper glass. There are other bars next door, and round
      the corner the terraces of Simon Stevinplein spread out under the trees, around a statue of
      the mathematician.
    highlights:
      - Trappist ales and Flemish red beers
      - The terraces on Simon Stevinplein
    tips:
      - Some pubs close for a day or two midweek; ask the staff what to try.
